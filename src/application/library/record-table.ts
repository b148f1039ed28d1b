import type { z } from 'zod';

import type { KeyValueStorage } from '@application/services/core-services';
import {
  parseRecord,
  removeRecord,
  writeRecord,
  type WriteFailure,
} from '@application/storage/stored-record';
import type { Result } from '@domain/result';

interface ReadOutcome<Item> {
  items: Item[];
  unreadableIds: string[];
}

/** The records of one type, each under the key `<prefix><id>`. */
export interface RecordTable<Item> {
  filterIds: (allKeys: readonly string[]) => string[];
  /** An id without a record is in neither list. */
  readItems: (ids: readonly string[]) => Promise<ReadOutcome<Item>>;
  writeItem: (item: Item) => Promise<Result<null, WriteFailure>>;
  removeItem: (id: string) => Promise<Result<null, WriteFailure>>;
}

export function createRecordTable<Item extends { id: string }>(
  storage: KeyValueStorage,
  prefix: string,
  schema: z.ZodType<Item>,
): RecordTable<Item> {
  async function readTogether(ids: readonly string[]): Promise<ReadOutcome<Item>> {
    const outcome: ReadOutcome<Item> = { items: [], unreadableIds: [] };
    for (const [key, text] of await storage.multiGet(ids.map((id) => prefix + id))) {
      if (text === null) continue;
      const id = key.slice(prefix.length);
      const result = parseRecord(text, schema);
      if (result.isOk && result.value.id === id) outcome.items.push(result.value);
      else outcome.unreadableIds.push(id);
    }
    return outcome;
  }

  async function readSeparately(ids: readonly string[]): Promise<ReadOutcome<Item>> {
    const outcome: ReadOutcome<Item> = { items: [], unreadableIds: [] };
    // The reads are sequential because AsyncStorage merges concurrent `multiGet` calls into one.
    for (const id of ids) {
      const single = await readTogether([id]).catch(() => ({ items: [], unreadableIds: [id] }));
      outcome.items.push(...single.items);
      outcome.unreadableIds.push(...single.unreadableIds);
    }
    return outcome;
  }

  return {
    filterIds: (allKeys) =>
      allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    // One row that the device cannot read rejects the whole `multiGet`.
    readItems: (ids) => readTogether(ids).catch(() => readSeparately(ids)),
    writeItem: (item) => writeRecord(storage, prefix + item.id, item),
    removeItem: (id) => removeRecord(storage, prefix + id),
  };
}
