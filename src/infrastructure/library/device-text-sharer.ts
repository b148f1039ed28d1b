import { Share } from 'react-native';

import type { LibraryServices } from '@application/services/library-services';

export const deviceTextSharer: LibraryServices['textSharer'] = {
  async shareText({ title, text }) {
    // Android takes a mail's subject from `title`, and iOS from `subject`.
    await Share.share({ title, message: text }, { subject: title });
  },
};
