export const VideosScreen = () => null;
