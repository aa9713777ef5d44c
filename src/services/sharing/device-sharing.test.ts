import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './device-sharing.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(name) {
  await deviceSharing.shareFile(name, '<gpx/>', 'application/gpx+xml');
  return new File(shareAsync.mock.lastCall[0]);
}

describe('device sharing', () => {
  it('opens the share sheet on a file with the given name, text and type', async () => {
    const file = await shareFile('ride.gpx');

    expect(await file.text()).toBe('<gpx/>');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/ride\.gpx$/), {
      mimeType: 'application/gpx+xml',
    });
  });

  it('removes the previously shared file', async () => {
    const firstFile = await shareFile('first.gpx');

    await shareFile('second.gpx');

    expect(firstFile.exists).toBe(false);
  });
});
