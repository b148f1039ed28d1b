import { z } from 'zod';

import { conversionRulesSchema } from '@domain/guide/conversion-rules-schema';
import { createGuideIndex } from '@domain/guide/guide-index';
import {
  categorySchema,
  GUIDE_SCHEMA_VERSION,
  guideSchema,
  type Guide,
} from '@domain/guide/guide-schema';
import { listReferenceErrors } from '@domain/guide/list-reference-errors';

import { compileDetectionRules } from './compile-detection';
import { compileFoods } from './compile-foods';
import { compileIngredients } from './compile-ingredients';
import type { ContentFile, ReportError } from './content-files';
import { parseMergedFiles } from './parse-merged-files';

interface Compilation {
  /** Null when the header or a rule file is invalid. It lacks the entries that have errors. */
  guide: Guide | null;
  /** Each names its file and entry. */
  errors: string[];
}

const HEADER_PATH = 'guide.yaml';
const ROOT_NAMES = [HEADER_PATH, 'foods', 'ingredients', 'detection', 'conversion'];

const headerSchema = guideSchema.shape.meta
  .omit({ counts: true })
  .extend({ categories: z.array(categorySchema.strict()) })
  .strict();

function getRootName(file: ContentFile): string {
  return file.path.replace(/\/.*/, '');
}

export function compileGuide(files: readonly ContentFile[]): Compilation {
  const errors: string[] = [];
  const reportError: ReportError = (path, message) => errors.push(`content/${path}: ${message}`);
  const selectFiles = (rootName: string): ContentFile[] =>
    files.filter((file) => getRootName(file) === rootName);
  const parseRoot = <Value>(rootName: string, schema: z.ZodType<Value>): Value | null =>
    parseMergedFiles(selectFiles(rootName), rootName, schema, reportError);

  files
    .filter((file) => !ROOT_NAMES.includes(getRootName(file)))
    .forEach((file) => reportError(file.path, `path is in none of ${ROOT_NAMES.join(', ')}`));
  const header = parseRoot(HEADER_PATH, headerSchema);
  const conversion = parseRoot('conversion', conversionRulesSchema.strict());
  const detection = compileDetectionRules(selectFiles('detection'), reportError);
  const table = compileFoods(selectFiles('foods'), reportError);
  const pathsByIngredient = compileIngredients(selectFiles('ingredients'), table, reportError);
  if (!header || !conversion || !detection) return { guide: null, errors };

  const { categories, ...meta } = header;
  const ingredients = [...pathsByIngredient.keys()];
  const optionCount = ingredients.flatMap((ingredient) => ingredient.options).length;
  const guide: Guide = {
    schemaVersion: GUIDE_SCHEMA_VERSION,
    meta: { ...meta, counts: { ingredients: ingredients.length, options: optionCount } },
    categories,
    foods: table.foods,
    ingredients,
    detection,
    conversion,
  };
  const index = createGuideIndex(guide);
  pathsByIngredient.forEach((path, ingredient) =>
    listReferenceErrors(ingredient, index).forEach((message) => reportError(path, message)),
  );
  return { guide, errors };
}
