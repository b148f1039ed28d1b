import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';
import {
  detectionRulesSchema,
  keywordKindSchema,
  qualifierSchema,
  termKindSchema,
  type DetectionRules,
} from '@domain/guide/detection-rules-schema';
import { getPhraseKey } from '@domain/guide/tokenize';

import { termListSchema } from './compile-foods';
import type { ContentFile, ReportError } from './content-files';
import { parseMergedFiles } from './parse-merged-files';

const DIRECTORY = 'detection';
const keyListSchema = termListSchema.transform((terms) => terms.map(getPhraseKey));
const tagListSchema = z.array(tagSchema).default([]);

const qualifierSourceSchema = z
  .strictObject({
    terms: keyListSchema,
    position: qualifierSchema.shape.position.default('before'),
    cancelsTags: tagListSchema,
    weakensTags: tagListSchema,
    addsTags: tagListSchema,
    addsPossibleTags: tagListSchema,
  })
  .transform(({ terms, ...fields }) => ({ termKeys: terms, ...fields }));

const keyRowsSchema = z.array(keyListSchema).transform((keyLists) => keyLists.flat());

const detectionSourceSchema = detectionRulesSchema
  .extend({
    qualifiers: z.array(qualifierSourceSchema),
    keywords: z.record(keywordKindSchema, keyRowsSchema),
    concentratedNouns: keyListSchema,
    modifiersByUnit: z.record(z.string(), z.string().transform(getPhraseKey)),
    specialTerms: z.record(termKindSchema, keyRowsSchema),
  })
  .strict();

export function compileDetectionRules(
  files: readonly ContentFile[],
  reportError: ReportError,
): DetectionRules | null {
  const rules = parseMergedFiles(files, DIRECTORY, detectionSourceSchema, reportError);
  if (!rules) return null;
  const qualifierKeys = rules.qualifiers.flatMap((qualifier) => qualifier.termKeys);
  const seenKeys = new Set<string>();
  for (const key of [...Object.values(rules.keywords).flat(), ...qualifierKeys]) {
    if (seenKeys.has(key)) reportError(DIRECTORY, `duplicate keyword or qualifier "${key}"`);
    seenKeys.add(key);
  }
  return rules;
}
