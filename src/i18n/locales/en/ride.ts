export const ride = {
  notification: { title: 'Ride in progress', body: 'Calmlane is guiding and recording your ride.' },
  permission: {
    denied: {
      title: 'Allow location to ride',
      message: 'Calmlane needs your location to guide you and record the ride.',
    },
    approximate: {
      title: 'Turn on precise location',
      message: 'An approximate location can’t tell which street you’re on.',
    },
    disabled: {
      title: 'Turn on location',
      message: 'Location is switched off on this phone, so Calmlane can’t follow your ride.',
    },
  },
};
