import type { AppServices } from '@application/services/app-services';
import { parseRecipeText } from '@domain/import/text/parse-recipe-text';
import { createFailure, createSuccess } from '@domain/result';

import { importImages } from './import-images';
import { enterStage, type ImportJob, type ImportResult, type ImportSource } from './import-job';
import { importLink } from './import-link';
import { refineUnsureLines } from './refine-unsure-lines';

async function importText(text: string, job: ImportJob): Promise<ImportResult> {
  await enterStage(job, 'finding-recipe');
  const recipe = parseRecipeText(text);
  if (recipe.isOk) return recipe;
  return createFailure(recipe.reason === 'empty-text' ? 'no-recipe' : recipe.reason);
}

function readSource(
  source: ImportSource,
  services: AppServices,
  job: ImportJob,
): Promise<ImportResult> {
  switch (source.kind) {
    case 'link':
      return importLink(source, services, job);
    case 'images':
      return importImages(source.imageUris, services, job);
    case 'text':
      return importText(source.text, job);
  }
}

/** Reads `source` into a recipe. It changes no store, so a failure leaves the draft as it was. */
export async function importRecipe(
  source: ImportSource,
  services: AppServices,
  job: ImportJob,
): Promise<ImportResult> {
  const result = await readSource(source, services, job);
  if (job.signal.aborted) return createFailure('cancelled');
  if (!result.isOk) return result;
  job.onProgress({ stage: 'checking-lines' });
  const recipe = await refineUnsureLines(result.value, services.ingredientReader);
  if (job.signal.aborted) return createFailure('cancelled');
  job.onProgress({ stage: 'done' });
  return createSuccess(recipe);
}
