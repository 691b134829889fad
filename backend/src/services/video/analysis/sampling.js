export const FRAMES_PER_SECOND = 15;
