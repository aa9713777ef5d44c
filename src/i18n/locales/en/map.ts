export const map = {
  search: 'Where to?',
  recordRide: 'Record a ride',
  offline: 'You’re offline',
  offlineMaps: 'Offline maps',
  unreachable: 'Calmlane can’t connect',
  location: {
    current: 'Your location',
    show: 'Show my location',
    offTitle: 'Location is off',
    offMessage: 'Allow location in your phone’s settings to see where you are and to be guided.',
    turnOn: 'Turn on',
    notFound: 'Calmlane can’t find your position. Try again outdoors.',
  },
  coverage: {
    title: 'Calmlane doesn’t cover this area yet',
    chooseCity: 'You can plan routes in:',
    noCities: 'No city has been added so far.',
  },
  pin: {
    unnamed: 'Dropped pin',
    route: 'Route here',
    report: 'Report a hazard here',
  },
};
