import { Directory, File, Paths } from 'expo-file-system';

import type { GuideFiles } from '@application/services/guide-services';

/** Under the document directory, because the system may empty the cache directory at any time. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'guides');
}

// The methods are async so that expo-file-system's synchronous exceptions become rejections.
export const deviceGuideFiles: GuideFiles = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((item) => item.name) : [];
  },
  async readFile(name) {
    return new File(getDirectory(), name).text();
  },
  async writeFile(name, text) {
    const file = new File(getDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  async deleteFile(name) {
    new File(getDirectory(), name).delete();
  },
};
