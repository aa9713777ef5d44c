import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStore } from '../store.ts';
import { restoreSettings, updateSettings } from './settings-slice.ts';

async function startStore() {
  const store = createAppStore();
  await restoreSettings(store);
  return store;
}

describe('settings', () => {
  it('survive a restart', async () => {
    (await startStore()).dispatch(updateSettings({ theme: 'dark', weatherNotifyTime: '07:30' }));

    const { settings } = (await startStore()).getState();

    expect(settings).toMatchObject({ theme: 'dark', weatherNotifyTime: '07:30' });
  });

  it('keep their valid fields when one stored field is invalid', async () => {
    await AsyncStorage.setItem('settings:v1', '{"theme":"sepia","voice":false}');

    const { settings } = (await startStore()).getState();

    expect(settings).toMatchObject({ theme: 'system', voice: false });
  });
});
