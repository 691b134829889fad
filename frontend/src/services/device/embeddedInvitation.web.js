const embedded = JSON.parse(document.getElementById('invitation')?.dataset.invitation ?? 'null');

/** The group that the server put in this page, if it was for `code`. */
export const embeddedInvitation = (code) =>
  code && embedded?.code === code ? embedded : undefined;
