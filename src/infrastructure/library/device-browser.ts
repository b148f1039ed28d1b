import { openBrowserAsync } from 'expo-web-browser';

import type { LibraryServices } from '@application/services/library-services';

export const deviceBrowser: LibraryServices['browser'] = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
