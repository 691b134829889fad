/** This is the installed app already. */
export const OpenInApp = () => null;
