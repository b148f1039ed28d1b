import { screen } from '@testing-library/react-native';

import type { BackupFiles } from '@application/services/library-services';
import { serializeBackup } from '@domain/library/backup-file';
import { createFailure, createSuccess } from '@domain/result';
import { openTab, pressButton, waitForSheetToClose } from '@test/app-driver';
import { ANDROID_DISK_FULL_ERROR } from '@test/fakes/failing-storage';
import { createFakeBackupFiles } from '@test/fakes/library-services';
import { FIXTURE_TIMESTAMP } from '@test/fixtures/recipes/create-recipe-fixture';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';
import { listStoredRecipes, renderLibrary } from '@test/library-driver';
import { createNamedRecipe } from '@test/library-store-driver';

const SOUP = createNamedRecipe('Soup');
const BACKUP_TEXT = serializeBackup({
  createdAt: FIXTURE_TIMESTAMP,
  folders: [createFolderFixture('Baking')],
  recipes: [SOUP, createNamedRecipe('Cake', { folderId: 'baking' })],
});

async function pressSettingsRow(label: string, backupFiles: BackupFiles) {
  const { storage } = await renderLibrary({ recipes: [SOUP], backupFiles });
  await openTab('Settings');
  await pressButton(label);
  return storage;
}

it('sends one file with every recipe to the share sheet', async () => {
  const backupFiles = createFakeBackupFiles();
  await pressSettingsRow('Back up', backupFiles);
  expect(backupFiles.sharedFiles.map(({ text }) => JSON.parse(text))).toMatchObject([
    { formatVersion: 1, recipes: [SOUP] },
  ]);
});

it('says what a restore will add before it writes anything', async () => {
  const storage = await pressSettingsRow('Restore', createFakeBackupFiles(BACKUP_TEXT));
  expect(await screen.findByText('Add 1 recipe and 1 folder?')).toBeOnTheScreen();
  expect(listStoredRecipes(storage)).toEqual([SOUP]);
});

it('shows restored recipes in the Library', async () => {
  await pressSettingsRow('Restore', createFakeBackupFiles(BACKUP_TEXT));
  await pressButton('Add to Library');
  await waitForSheetToClose();
  await openTab('Library');
  expect(await screen.findByRole('button', { name: 'Baking, 1 recipe' })).toBeVisible();
});

it('shows a full disk in the restore sheet', async () => {
  const storage = await pressSettingsRow('Restore', createFakeBackupFiles(BACKUP_TEXT));
  jest.spyOn(storage, 'setItem').mockRejectedValue(ANDROID_DISK_FULL_ERROR);
  await pressButton('Add to Library');
  expect(await screen.findByText(/^This phone is out of space/)).toBeOnTheScreen();
});

it.each([
  {
    file: 'wrong',
    pickResult: createSuccess('hello'),
    expectedMessage: /isn't a Spoonswap backup/,
  },
  {
    file: 'damaged',
    pickResult: createSuccess(BACKUP_TEXT.slice(0, -9)),
    expectedMessage: /damaged or incomplete/,
  },
  {
    file: 'newer',
    pickResult: createSuccess(BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2')),
    expectedMessage: /newer version of Spoonswap/,
  },
  {
    file: 'too large',
    pickResult: createFailure('file-too-large'),
    expectedMessage: /over the 100 MB limit/,
  },
])(
  'refuses a $file file with the reason and changes nothing',
  async ({ pickResult, expectedMessage }) => {
    const storage = await pressSettingsRow('Restore', {
      ...createFakeBackupFiles(),
      pickFileText: async () => pickResult,
    });
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listStoredRecipes(storage)).toEqual([SOUP]);
  },
);

it('shows no error when the file picker is cancelled', async () => {
  await pressSettingsRow('Restore', createFakeBackupFiles());
  expect(screen.queryByText('Nothing was restored')).toBeNull();
});
