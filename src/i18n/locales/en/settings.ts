export const settings = {
  title: 'Settings',
  sections: {
    riding: 'Riding',
    notifications: 'Notifications',
    display: 'Display',
    account: 'Account and privacy',
  },
  plan: 'Your plan',
  plans: {
    free: { name: 'Free', detail: 'See what Plus adds' },
    plus: { name: 'Plus', detail: 'Cool routes included' },
  },
  offlineMaps: { title: 'Offline maps', detail: 'Navigate without mobile data' },
  defaultMode: 'Default route mode',
  coolLocked: 'Cool needs Plus',
  avoidUnpaved: { title: 'Avoid unpaved', detail: 'No gravel, dirt or sand' },
  voice: { title: 'Voice guidance', detail: 'Speaks turns and hazards' },
  dailyWeather: {
    title: 'Daily weather',
    detail: 'Temperature, rain and air',
    time: 'Notification time',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'Allow notifications for Calmlane in your phone’s settings, then turn on Daily weather again.',
    blocked: 'Your phone is blocking Calmlane’s notifications.',
  },
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  units: 'Units',
  unitNames: { km: 'Kilometres', mi: 'Miles' },
  guest: 'You’re riding as a guest',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  version: 'Calmlane {{version}}',
  privacy: {
    title: 'Privacy and data credits',
    topicsTitle: 'Your privacy',
    topics: {
      advertising: {
        title: 'No ads, nothing sold',
        detail: 'Calmlane shows no advertising and never sells your data.',
      },
      location: {
        title: 'Your location',
        detail:
          'Used to plan, guide and record rides. The weather service gets only a rough area, about 10 km across.',
      },
      trips: {
        title: 'Your trips',
        detail:
          'A guest’s trips stay on the phone. Signed in, they’re saved to your account. A ride that you share hides its start and end.',
      },
      community: {
        title: 'What other riders see',
        detail:
          'Your display name, what you share and your leaderboard distance. Never your email, or which hazards you reported.',
      },
      encryption: {
        title: 'Encrypted on the way',
        detail: 'Everything between your phone and Calmlane is encrypted.',
      },
      deletion: {
        title: 'Yours to delete',
        detail:
          'Deleting your account removes your trips, posts, comments and votes. Your hazard reports stay, made anonymous.',
      },
    },
    creditsTitle: 'Data credits',
    credits: {
      map: { title: 'Streets, places and trees', detail: '© OpenStreetMap contributors, ODbL' },
      weather: { title: 'Weather and air', detail: 'Open-Meteo.com, CC BY 4.0' },
    },
    otherCredits:
      'Bike counts come from the rental operators. Where a city has them, hills come from public terrain models and crash sites from official records.',
    score: {
      title: 'About the safety score',
      detail:
        'It estimates traffic stress from the design of each street. It doesn’t predict crashes, so always ride by what you see.',
    },
  },
};
