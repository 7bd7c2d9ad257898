export const sync = {
  offline_one: 'Offline – {{count}} change pending',
  offline_other: 'Offline – {{count}} changes pending',
  toReview_one: '{{count}} change to review',
  toReview_other: '{{count}} changes to review',
  review: 'Review',
  unreachable: 'The server cannot be reached. Check the connection and try again.',
  restored: 'The server was restored from a backup, and some of your changes are missing.',
};
