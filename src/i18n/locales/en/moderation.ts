export const moderation = {
  title: 'Moderation',
  hint: 'Hide removes an item for everyone. Restore shows it and clears its flags.',
  flags: '{{count}} flags',
  hidden: 'Hidden',
  noText: 'No text',
  onPost: 'On a post by {{name}}',
  nearStreet: 'Near {{street}}',
  votes: '{{confirms}} confirmed, {{dismisses}} dismissed',
  decisions: { hide: 'Hide', restore: 'Restore' },
  done: { hide: 'Hidden for everyone', restore: 'Restored, and its flags cleared' },
  emptyTitle: 'All clear',
  emptyMessage: 'Hazards, posts and comments appear here once three riders flag them.',
};
