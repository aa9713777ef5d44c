/** Lengths in characters, shared by the app's forms and the server's validation. */
export const TEXT_LIMITS = {
  displayName: { min: 3, max: 30 },
  hazardNote: { min: 0, max: 200 },
  caption: { min: 0, max: 280 },
  comment: { min: 1, max: 500 },
  searchQuery: { min: 1, max: 100 },
} as const;
