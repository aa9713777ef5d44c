import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing.ts';

export const deviceSharing: Sharing = {
  shareFile: async (name, text, mimeType) => {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
