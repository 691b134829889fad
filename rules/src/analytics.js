export const ANALYTICS_EVENTS = [
  'screen_viewed',
  'group_created',
  'match_recorded',
  'group_joined',
];

export const mayMeasure = ({ analyticsConsent, trackingStatus }) =>
  analyticsConsent && trackingStatus === 'granted';
