import { createAppStores, loadStartupStores } from '@application/app-stores';
import { createFakeBackupFiles } from '@test/fakes/library-services';
import { createFakeServices } from '@test/fakes/services';
import { createFakeStorage } from '@test/fakes/storage';
import backupFixture from '@test/fixtures/backups/version-1.json';
import storeFixture from '@test/fixtures/stores/version-1.json';
import { listRecipePaths, listRecipes, loadStore } from '@test/library-store-driver';

import { pickBackup } from '../backup-flows';

const EXPECTED_PATHS = [
  'Baking/Pumpkin muffins',
  'Unfiled/Crème de potiron',
  'Unfiled/Sunday pancakes',
];

describe('the version 1 store', () => {
  const records = Object.entries(storeFixture);
  const storage = createFakeStorage(
    Object.fromEntries(records.map(([key, record]) => [key, JSON.stringify(record)])),
  );

  function listFixtureData(keyPrefix: string) {
    return records.filter(([key]) => key.startsWith(keyPrefix)).map(([, record]) => record.data);
  }

  it('opens with every field of every recipe', async () => {
    const store = await loadStore(storage);
    expect(listRecipePaths(store)).toEqual(EXPECTED_PATHS);
    expect(listRecipes(store)).toMatchObject(listFixtureData('recipe:'));
  });

  it('opens with its folders', async () => {
    expect((await loadStore(storage)).getState().folders).toMatchObject(listFixtureData('folder:'));
  });

  it('opens with its preferences and its draft', async () => {
    const stores = createAppStores(createFakeServices({ storage }));
    await loadStartupStores(stores);
    expect(stores.preferences.getState()).toMatchObject(storeFixture.preferences.data);
    expect(stores.draft.getState().draft).toMatchObject(storeFixture.draft.data);
  });
});

describe('the version 1 backup', () => {
  it('restores every field of every recipe and folder', async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);
    const preview = await pickBackup(store, {
      backupFiles: createFakeBackupFiles(JSON.stringify(backupFixture)),
    });
    if (!preview.isOk) throw new Error(`pickBackup failed with "${preview.reason}"`);
    await store.getState().restoreBackup(preview.value.backup);

    const restartedStore = await loadStore(storage);
    expect(listRecipePaths(restartedStore)).toEqual(EXPECTED_PATHS);
    expect(listRecipes(restartedStore)).toMatchObject(backupFixture.recipes);
    expect(restartedStore.getState().folders).toMatchObject(backupFixture.folders);
  });
});
