export const VideoReviewScreen = () => null;
