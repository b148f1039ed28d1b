import { z } from 'zod';

import { formatIssuePath, parseFile, type ContentFile, type ReportError } from './content-files';

type Fields = Record<string, unknown>;

interface MergedFiles {
  fields: Fields;
  /** The file of each top-level key ("roleSets") and of each of its entries ("roleSets.egg"). */
  pathsByKey: Map<string, string>;
}

const LIST_REFERENCE = /\$([a-z][a-zA-Z]+)/g;

const fileSchema = z.looseObject({ phraseLists: z.record(z.string(), z.string()).optional() });

function isMapping(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mergeFile(file: ContentFile, merged: MergedFiles, reportError: ReportError): void {
  const { fields, pathsByKey } = merged;
  const registerKey = (key: string): void => {
    const otherPath = pathsByKey.get(key);
    if (otherPath) reportError(file.path, `key "${key}" is also in ${otherPath}`);
    pathsByKey.set(key, file.path);
  };
  for (const [key, value] of Object.entries(parseFile(file, fileSchema, reportError) ?? {})) {
    const previous = fields[key];
    if (Array.isArray(previous) && Array.isArray(value)) {
      fields[key] = [...previous, ...value];
    } else if (isMapping(previous) && isMapping(value)) {
      fields[key] = { ...previous, ...value };
    } else {
      registerKey(key);
      fields[key] = value;
    }
    const offset = Array.isArray(previous) ? previous.length : 0;
    if (Array.isArray(value)) value.forEach((_, index) => registerKey(`${key}.${offset + index}`));
    if (isMapping(value)) Object.keys(value).forEach((name) => registerKey(`${key}.${name}`));
  }
}

/** Replaces each `$name` in the strings of `fields` with that entry of its `phraseLists`. */
function expandPhraseLists(
  fields: Fields,
  reportUnknownList: (reference: string) => void,
): unknown {
  const { phraseLists = {}, ...otherFields } = fileSchema.parse(fields);
  const listsByName = new Map(Object.entries(phraseLists));
  const expandReference = (reference: string, name: string): string => {
    if (!listsByName.has(name)) reportUnknownList(reference);
    return listsByName.get(name) ?? reference;
  };
  return JSON.parse(JSON.stringify(otherFields), (_, value: unknown) =>
    typeof value === 'string' ? value.replace(LIST_REFERENCE, expandReference) : value,
  );
}

/**
 * Merges `files` into one object. Several files may add entries to one top-level list or mapping.
 * An error that belongs to no file, such as a missing key, is reported under `defaultPath`.
 */
export function parseMergedFiles<Value>(
  files: readonly ContentFile[],
  defaultPath: string,
  schema: z.ZodType<Value>,
  reportError: ReportError,
): Value | null {
  const merged: MergedFiles = { fields: {}, pathsByKey: new Map() };
  files.forEach((file) => mergeFile(file, merged, reportError));
  const value = expandPhraseLists(merged.fields, (reference) => {
    const filePath = files.find(({ text }) => text.includes(reference))?.path ?? defaultPath;
    reportError(filePath, `"${reference}" has no entry in phraseLists`);
  });
  const result = schema.safeParse(value);
  result.error?.issues.forEach((issue) => {
    const keys = [...issue.path, ...(issue.code === 'unrecognized_keys' ? issue.keys : [])];
    const [key = '', entryKey] = keys.map(String);
    const filePath = merged.pathsByKey.get(`${key}.${entryKey}`) ?? merged.pathsByKey.get(key);
    reportError(filePath ?? defaultPath, `${formatIssuePath(value, issue.path)}: ${issue.message}`);
  });
  return result.data ?? null;
}
