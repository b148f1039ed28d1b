import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles } from '@application/services/library-services';
import { createFailure, createSuccess } from '@domain/result';

const OUTPUT_DIRECTORY_NAME = 'backups';
const JSON_MIME_TYPE = 'application/json';
/** Android file providers and mail apps often label a JSON file as binary or plain text. */
const PICKER_MIME_TYPES = [JSON_MIME_TYPE, 'application/octet-stream', 'text/plain'];

function deleteTemporaryItem(item: File | Directory): void {
  try {
    if (item.exists) item.delete();
  } catch {
    // The item is in the cache directory, which the system also clears.
  }
}

export function deleteSharedBackups(): void {
  deleteTemporaryItem(new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME));
}

export const deviceBackupFiles: BackupFiles = {
  async shareFile({ name, text }, maxBytes) {
    deleteSharedBackups();
    let isStillInUse = false;
    try {
      const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      if (file.size > maxBytes) return createFailure('file-too-large');
      await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
      // Android resolves when the chooser returns, which can be before the receiving app reads
      // the file. There it is deleted at the next backup or the next start.
      isStillInUse = Platform.OS === 'android';
      return createSuccess(null);
    } catch {
      return createFailure('share-failed');
    } finally {
      if (!isStillInUse) deleteSharedBackups();
    }
  },

  async pickFileText(maxBytes) {
    let cachedCopy: File | null = null;
    try {
      const { assets } = await getDocumentAsync({
        type: PICKER_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      if (!assets?.[0]) return createFailure('cancelled');
      cachedCopy = new File(assets[0].uri);
      // The asset's own `size` is missing for some Android providers.
      if (cachedCopy.size > maxBytes) return createFailure('file-too-large');
      return createSuccess(await cachedCopy.text());
    } catch {
      return createFailure('unreadable-file');
    } finally {
      if (cachedCopy) deleteTemporaryItem(cachedCopy);
    }
  },
};
