import { z } from 'zod';

import { formatIssuePath, parseFile, type ContentFile, type ReportError } from './content-files';

type Fields = Record<string, unknown>;

interface MergedFiles {
  fields: Fields;
  /** The file that added each key or list item, by its dotted path: "roleSets.egg.cues.12". */
  pathsByKey: Map<string, string>;
}

const LIST_REFERENCE = /\$([a-z][a-zA-Z]+)/g;

const fileSchema = z.looseObject({ phraseLists: z.record(z.string(), z.string()).optional() });

function isMapping(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function findFilePath(keys: readonly string[], merged: MergedFiles): string | undefined {
  if (keys.length === 0) return undefined;
  return merged.pathsByKey.get(keys.join('.')) ?? findFilePath(keys.slice(0, -1), merged);
}

function mergeFile(file: ContentFile, merged: MergedFiles, reportError: ReportError): void {
  const { pathsByKey } = merged;
  const mergeValue = (previous: unknown, value: unknown, keys: string[]): unknown => {
    if (Array.isArray(previous) && Array.isArray(value)) {
      value.forEach((_, index) =>
        pathsByKey.set([...keys, previous.length + index].join('.'), file.path),
      );
      return [...previous, ...value];
    }
    if (isMapping(previous) && isMapping(value)) return mergeMappings(previous, value, keys);
    if (previous !== undefined) {
      reportError(file.path, `key "${keys.join('.')}" is also in ${findFilePath(keys, merged)}`);
    }
    pathsByKey.set(keys.join('.'), file.path);
    return value;
  };
  const mergeMappings = (previous: Fields, fields: Fields, keys: string[]): Fields => {
    const entries = Object.entries(fields).map(
      ([key, value]) => [key, mergeValue(previous[key], value, [...keys, key])] as const,
    );
    return { ...previous, ...Object.fromEntries(entries) };
  };
  merged.fields = mergeMappings(merged.fields, parseFile(file, fileSchema, reportError) ?? {}, []);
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
 * Merges `files` into one object. Several files may add entries to one list or mapping, at any depth.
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
    const filePath = findFilePath(keys.map(String), merged);
    reportError(filePath ?? defaultPath, `${formatIssuePath(value, issue.path)}: ${issue.message}`);
  });
  return result.data ?? null;
}
