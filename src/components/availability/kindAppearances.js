export const APPEARANCE_BY_KIND = {
  unavailable: { icon: 'cancel', tone: 'error' },
  undesired: { icon: 'thumb-down', tone: 'warning' },
  preferred: { icon: 'heart', tone: 'success' },
};
