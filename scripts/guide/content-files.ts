import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

export interface ContentFile {
  /** Relative to the content directory, with forward slashes. */
  path: string;
  text: string;
}

/** A parsed entry with the path of its file, for error messages. */
export type Located<Entry> = Entry & { path: string };

export type ReportError = (filePath: string, message: string) => void;

export function readContentFiles(directory: string): ContentFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.ya?ml$/.test(filePath))
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .sort()
    .map((filePath) => ({
      path: filePath,
      text: readFileSync(path.join(directory, filePath), 'utf8'),
    }));
}

function getField(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** Formats a path into `root`, naming each list item by its id or terms rather than its index. */
export function formatIssuePath(root: unknown, issuePath: readonly PropertyKey[]): string {
  let value = root;
  const segments = issuePath.map((key) => {
    value = getField(value, key);
    if (typeof key !== 'number') return String(key);
    const name = getField(value, 'id') ?? getField(value, 'terms');
    return typeof name === 'string' ? `"${name}"` : `item ${key + 1}`;
  });
  return segments.join(' > ') || 'top level';
}

function parseYaml(file: ContentFile, reportError: ReportError): unknown {
  const document = parseDocument(file.text);
  document.errors.forEach((error) => reportError(file.path, error.message.replace(/:\n.*/s, '')));
  return document.errors.length === 0 ? document.toJS({ maxAliasCount: -1 }) : undefined;
}

/** Returns the valid items of files that each hold a list, and reports the others. */
export function parseListFiles<Item extends object>(
  files: readonly ContentFile[],
  itemSchema: z.ZodType<Item>,
  reportError: ReportError,
): Located<Item>[] {
  return files.flatMap((file) => {
    const items = parseFile(file, z.array(z.unknown()), reportError) ?? [];
    return items.flatMap((item, itemIndex) => {
      const result = itemSchema.safeParse(item);
      result.error?.issues.forEach((issue) => {
        const issuePath = formatIssuePath(items, [itemIndex, ...issue.path]);
        reportError(file.path, `${issuePath}: ${issue.message}`);
      });
      return result.success ? [{ ...result.data, path: file.path }] : [];
    });
  });
}

export function parseFile<Value>(
  file: ContentFile,
  schema: z.ZodType<Value>,
  reportError: ReportError,
): Value | null {
  const value = parseYaml(file, reportError);
  if (value === undefined) return null;
  const result = schema.safeParse(value);
  result.error?.issues.forEach((issue) => reportError(file.path, issue.message));
  return result.data ?? null;
}
