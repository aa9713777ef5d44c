export const onboarding = {
  appName: 'Calmlane',
  progress: 'Step {{number}} of {{total}}',
  welcome: {
    title: 'Ride the calm way',
    message: 'Calmlane finds the quieter streets, warns you of hazards ahead and works offline.',
    start: 'Get started',
  },
  location: {
    title: 'Start from where you are',
    message: 'Your location puts you on the map and guides you turn by turn. It is never sold.',
    allow: 'Allow location',
  },
  theme: {
    title: 'Pick your look',
    message: 'Navigation is always dark. You can change the rest later in Settings.',
    label: 'Theme',
  },
  account: {
    title: 'Look out for each other',
    message: 'Sign in to report hazards and keep your rides. Routes and warnings work without it.',
    guest: 'Continue as guest',
    signedIn: 'Signed in as {{name}}',
    finish: 'Open the map',
  },
};
