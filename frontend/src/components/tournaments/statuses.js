/** A tournament's status, as a Pill's props. */
export const TOURNAMENT_STATUSES = {
  draft: { label: 'Draft', tone: 'notice' },
  running: { label: 'Running', tone: 'gain' },
  finished: { label: 'Finished', tone: 'gain', icon: 'tick' },
};
