import { z } from 'zod';

import { createFakeStorage } from '@test/fakes/storage';

import { createSingleRecord } from '../single-record';

function createRecordFixture(entries = {}) {
  const storage = createFakeStorage(entries);
  const record = createSingleRecord({ storage, ids: { createId: () => 'id' } }, 'note', z.string());
  return { storage, record };
}

it('stores the latest of several overlapping writes', async () => {
  const { record } = createRecordFixture();
  await Promise.all([record.write('first'), record.write('second'), record.write('third')]);
  expect(await record.read()).toEqual({ isOk: true, value: 'third' });
});

it('removes the record when null is written', async () => {
  const { record, storage } = createRecordFixture();
  await record.write('first');
  await record.write(null);
  expect(storage.entries.size).toBe(0);
});

it.each([
  '{"formatVersion":1,',
  '{"formatVersion":2,"data":"text"}',
  '{"formatVersion":1,"data":5}',
])('reports %s as unreadable', async (text) => {
  const { record } = createRecordFixture({ note: text });
  expect(await record.read()).toEqual({ isOk: false, reason: 'unreadable' });
});

it('preserves an unreadable record before writing its key', async () => {
  const { record, storage } = createRecordFixture({ note: 'damaged' });
  await record.read();
  await record.write('new');
  expect(storage.entries.get('unreadable:note:id')).toBe('damaged');
});

it('refuses a record that Android could not read back', async () => {
  const { record } = createRecordFixture();
  expect(await record.write('⅓'.repeat(700_000))).toEqual({
    isOk: false,
    reason: 'record-too-large',
  });
});
