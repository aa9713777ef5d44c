export const trips = {
  queuedDeletion: 'Deleting a trip',
  titles: {
    morning: 'Morning ride',
    afternoon: 'Afternoon ride',
    evening: 'Evening ride',
    night: 'Night ride',
  },
  start: '{{day}}, {{time}}',
  route: '{{mode}} route',
  freeRide: 'Free ride',
  metrics: { distance: 'Distance', duration: 'Time', climb: 'Climb', speed: 'Avg speed' },
  week: {
    title: 'This week',
    rideCount_one: '{{count, number}} ride',
    rideCount_other: '{{count, number}} rides',
    day: '{{day}}: {{distance}}',
  },
  empty: {
    title: 'No rides yet',
    message: 'Every ride you finish is kept here, with its replay and safety score.',
    action: 'Plan a ride',
  },
  signedOut: {
    title: 'Keep every ride',
    message: 'Sign in for replays, safety scores and XP. Rides you take as a guest come with you.',
    notice: 'Guest rides stay on this phone. Sign in for their scores and XP.',
  },
  notices: {
    unsent: 'Saved on this phone. Score and XP follow once it syncs.',
    unscored: 'No safety score: this ride was mostly off the streets Calmlane covers.',
    uncounted: '{{distance}} earned no XP: it was at motor speed or part of another trip.',
  },
  newBadge: 'New badge: {{title}}',
  replay: {
    play: 'Play replay',
    pause: 'Pause replay',
    position: 'Replay position',
    speed: '{{speed}}×',
    speedLabel: 'Replay speed: {{speed}} times',
    rider: 'Your position in the replay',
  },
  elevation: { title: 'Elevation', summary: '↑ {{climb}}  ↓ {{descent}}  max {{gradient}}%' },
  shareGpx: 'Share as GPX',
  shareGpxHint: 'The whole track, start and end included',
  share: {
    action: 'Share to feed',
    openFeed: 'Open feed',
    promise: 'The start and end of a shared ride stay hidden.',
    preview: 'This is all that other riders will see.',
    unsent: 'You can share this ride once it has synced.',
    caption: 'Caption (optional)',
    captionPlaceholder: 'How was it?',
    submit: 'Post ride',
    posted: 'Your ride is in the feed',
    discardTitle: 'Discard your caption?',
  },
  delete: {
    action: 'Delete trip',
    title: 'Delete this trip?',
    message:
      'Its track and its post are removed, and it no longer counts for XP, streaks or badges.',
    done: 'Trip deleted',
  },
};

export const tripsErrors = {
  TRIP_NOT_FOUND: 'This trip has been deleted.',
  TRIP_TOO_SHORT: 'This ride is too short to keep.',
  TRIP_TOO_LONG: 'This ride is too long to upload. You can still share it as GPX.',
  ALREADY_SHARED: 'This ride is already in the feed.',
};
