import { Vibration } from 'react-native';

import { deviceHaptics } from './device-haptics.ts';

it('runs the vibration motor for an alert', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  deviceHaptics.playAlert();
  expect(vibrate).toHaveBeenCalledWith(600);
});
