import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createLibraryServices } from '../create-library-services';
import { deviceBackupFiles } from '../device-backup-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Five characters, and six bytes of UTF-8. */
const TEXT = 'crème';
const BACKUP = { name: 'backup.json', text: TEXT };

function hasSharedFile() {
  return new File(Paths.cache, 'backups', 'backup.json').exists;
}

function mockPickedFile() {
  const file = new File(Paths.cache, 'picked.json');
  file.write(TEXT);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: file.name, lastModified: 0 }],
  });
  return file;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('shareFile', () => {
  it('gives the share sheet a file with the text', async () => {
    let sharedText = '';
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = await new File(uri).text();
    });
    await deviceBackupFiles.shareFile(BACKUP, 6);
    expect(sharedText).toBe('crème');
  });

  it('deletes the file when the iOS share sheet closes', async () => {
    await deviceBackupFiles.shareFile(BACKUP, 6);
    expect(hasSharedFile()).toBe(false);
  });

  it('keeps the file for the receiving Android app until the next start', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await deviceBackupFiles.shareFile(BACKUP, 6);
    expect(hasSharedFile()).toBe(true);
    createLibraryServices();
    expect(hasSharedFile()).toBe(false);
  });

  it('does not share a file over the byte limit', async () => {
    expect(await deviceBackupFiles.shareFile(BACKUP, 5)).toEqual({
      isOk: false,
      reason: 'file-too-large',
    });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('reports a rejected share and deletes the file', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));
    expect(await deviceBackupFiles.shareFile(BACKUP, 6)).toEqual({
      isOk: false,
      reason: 'share-failed',
    });
    expect(hasSharedFile()).toBe(false);
  });
});

describe('pickFileText', () => {
  it.each([
    { maxBytes: 6, expectedResult: { isOk: true, value: 'crème' } },
    { maxBytes: 5, expectedResult: { isOk: false, reason: 'file-too-large' } },
  ])(
    'applies a limit of $maxBytes bytes and deletes the cached copy',
    async ({ maxBytes, expectedResult }) => {
      const cachedCopy = mockPickedFile();
      expect(await deviceBackupFiles.pickFileText(maxBytes)).toEqual(expectedResult);
      expect(cachedCopy.exists).toBe(false);
    },
  );

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceBackupFiles.pickFileText(6)).toEqual({ isOk: false, reason: 'cancelled' });
  });

  it('reports a document that the provider cannot deliver', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockRejectedValue(new Error('Failed to read the selected document.'));
    expect(await deviceBackupFiles.pickFileText(6)).toEqual({
      isOk: false,
      reason: 'unreadable-file',
    });
  });
});
