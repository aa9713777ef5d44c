import type { Sharing } from '../../src/services/sharing/sharing.ts';

/** Downloads the file, in place of the phone's share sheet. */
export const browserSharing: Sharing = {
  shareFile: async (name, text, mimeType) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
