export const plus = {
  title: 'Calmlane Plus',
  freeUntil: 'Free until {{date}}',
  headline: 'Ride in the shade',
  activeHeadline: 'You have Plus',
  lockedMessage: 'Cool routes are part of Plus. Upgrade to ride under the trees on hot days.',
  freePeriodMessage: 'Cool routes are free for everyone for now. With Plus you keep them.',
  activeMessage: 'Cool routes are yours wherever you sign in.',
  benefits: {
    shade: { title: 'Cool routes', detail: 'Tree-lined streets and park paths' },
    detour: {
      title: 'Never far out of your way',
      detail: 'At most 25% longer than the fast route',
    },
    offline: { title: 'Offline too', detail: 'Inside every map that you download' },
  },
  alwaysFree: 'Safe, Fast, Flat, hazard alerts and navigation are always free.',
  subscribe: 'Get Plus for {{price}} a month',
  terms: 'Renews monthly. Cancel any time in your app store.',
  signInReason: 'Plus belongs to your account, so it follows you to any phone.',
  restore: 'Restore purchase',
  outcomes: {
    purchased: 'Thank you. Cool routes are unlocked.',
    restored: 'Your Plus plan is restored.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    unavailable: 'Plus can’t be bought in this version of Calmlane.',
    purchaseFailed: 'The purchase didn’t go through. Try again.',
    nothingToRestore: 'No Plus purchase was found.',
    restoreFailed: 'Your purchases couldn’t be checked. Try again.',
  },
};

export const plusErrors = {
  PLUS_REQUIRED: 'Cool routes are part of Calmlane Plus.',
};
