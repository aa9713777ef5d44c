export const sync = {
  waiting: 'Waiting to sync',
  waitingForSignIn: 'Syncs when you sign in',
  refused: 'Not sent',
  refusedTitle_one: '{{count}} item wasn’t sent',
  refusedTitle_other: '{{count}} items weren’t sent',
  savedOnPhone: 'Saved on this phone {{age}}',
  discardTitle: 'Discard this for good?',
  discardMessage: 'It is only on this phone, so it can’t be brought back.',
};
