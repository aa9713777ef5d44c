export const SAMPLE_ACCOUNTS = {
  rider: { email: 'rider@example.com', displayName: 'Sample Rider', role: 'rider', plan: 'free' },
  plus: {
    email: 'plus@example.com',
    displayName: 'Sample Plus Rider',
    role: 'rider',
    plan: 'plus',
  },
  moderator: {
    email: 'moderator@example.com',
    displayName: 'Sample Moderator',
    role: 'moderator',
    plan: 'free',
  },
} as const;
