/** Only a web page can arrive with its invitation inside. */
export const embeddedInvitation = () => undefined;
