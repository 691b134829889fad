export const strokeText = (stroke) => stroke[0].toUpperCase() + stroke.slice(1);

export const secondsText = (seconds) => `${Math.round(seconds)} seconds`;
