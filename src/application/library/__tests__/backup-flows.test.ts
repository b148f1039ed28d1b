import * as fc from 'fast-check';

import { serializeBackup } from '@domain/library/backup-file';
import { createFakeBackupFiles } from '@test/fakes/library-services';
import { FIXTURE_TIMESTAMP } from '@test/fixtures/recipes/create-recipe-fixture';
import { createSampleLibrary } from '@test/fixtures/recipes/sample-library';
import {
  createLibraryStorage,
  createNamedRecipe,
  createStore,
  FAKE_CLOCK,
} from '@test/library-store-driver';

import { pickBackup, shareBackup } from '../backup-flows';

const SOUP = createNamedRecipe('soup');
const BACKUP_TEXT = serializeBackup({ createdAt: FIXTURE_TIMESTAMP, folders: [], recipes: [SOUP] });

function pickText(text: string) {
  return pickBackup(createStore(createLibraryStorage()), {
    backupFiles: createFakeBackupFiles(text),
  });
}

async function shareStorage(storage: ReturnType<typeof createLibraryStorage>) {
  const backupFiles = createFakeBackupFiles();
  const result = await shareBackup(createStore(storage), { backupFiles, clock: FAKE_CLOCK });
  return { result, file: backupFiles.sharedFiles[0] };
}

it('carries every recipe and folder of a library that had not loaded yet', async () => {
  const library = createSampleLibrary(24);
  const { file } = await shareStorage(createLibraryStorage(library));
  expect(await pickText(file.text)).toHaveProperty('value.plan', {
    ...library,
    existingRecipeCount: 0,
  });
});

it('names the file after the date', async () => {
  const { file } = await shareStorage(createLibraryStorage({ recipes: [SOUP] }));
  expect(file.name).toMatch(/^spoonswap-backup-2027-01-(09|10)\.json$/);
});

it('shares no file for an empty library', async () => {
  expect(await shareStorage(createLibraryStorage())).toEqual({
    result: { isOk: false, reason: 'empty-library' },
  });
});

it('shares no file when the library cannot be read', async () => {
  const storage = createLibraryStorage({ recipes: [SOUP] });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Database Error'));
  expect(await shareStorage(storage)).toEqual({
    result: { isOk: false, reason: 'library-unavailable' },
  });
});

it('reads a backup that an editor reformatted and gave a byte order mark', async () => {
  const text = `\ufeff${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n')}`;
  expect(await pickText(text)).toHaveProperty('value.plan.recipes', [SOUP]);
});

it.each([
  { file: 'an empty file', text: '', expectedReason: 'not-a-backup' },
  { file: 'a PDF', text: '%PDF-1.7', expectedReason: 'not-a-backup' },
  { file: "another app's JSON", text: '{"recipes":[]}', expectedReason: 'not-a-backup' },
  { file: 'a JSON null', text: 'null', expectedReason: 'not-a-backup' },
  {
    file: 'a newer backup',
    text: '{"format":"spoonswap-backup","formatVersion":2}',
    expectedReason: 'newer-backup',
  },
  {
    file: 'a backup with an invalid recipe',
    text: BACKUP_TEXT.replace('"original"', '"or1ginal"'),
    expectedReason: 'damaged-backup',
  },
])('refuses $file', async ({ text, expectedReason }) => {
  expect(await pickText(text)).toEqual({ isOk: false, reason: expectedReason });
});

it('refuses a backup that is truncated anywhere after its header', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 30, max: BACKUP_TEXT.length - 1 }), async (length) => {
      expect(await pickText(BACKUP_TEXT.slice(0, length))).toEqual({
        isOk: false,
        reason: 'damaged-backup',
      });
    }),
    { seed: 6 },
  );
});

it('limits the picked file to 100 MB', async () => {
  const backupFiles = createFakeBackupFiles();
  const pickFileText = jest.spyOn(backupFiles, 'pickFileText');
  await pickBackup(createStore(createLibraryStorage()), { backupFiles });
  expect(pickFileText).toHaveBeenCalledWith(100_000_000);
});
