import type { AppServices } from '@application/services/app-services';
import { extractRecipeFromHtml } from '@domain/import/html/extract-recipe-from-html';
import { createFailure, createSuccess } from '@domain/result';

import { enterStage, type ImportJob, type ImportResult } from './import-job';

type LinkServices = Pick<AppServices, 'connectivity' | 'pageFetcher'>;

async function downloadPage(
  url: string,
  { connectivity, pageFetcher }: LinkServices,
  job: ImportJob,
): Promise<ImportResult<string>> {
  job.onProgress({ stage: 'fetching-page' });
  if (!(await connectivity.isOnline())) return createFailure('offline');
  const page = await pageFetcher.fetchPage(url, job.signal);
  if (page.isOk) return page;
  if (page.reason === 'cancelled') return createFailure('cancelled');
  return createFailure((await connectivity.isOnline()) ? 'unreadable-site' : 'offline');
}

/** Makes no request when the sharing browser supplied `pageHtml`. */
export async function importLink(
  { url, pageHtml }: { url: string; pageHtml: string | null },
  services: LinkServices,
  job: ImportJob,
): Promise<ImportResult> {
  const page = pageHtml === null ? await downloadPage(url, services, job) : createSuccess(pageHtml);
  if (!page.isOk) return page;
  await enterStage(job, 'finding-recipe');
  const recipe = extractRecipeFromHtml(page.value);
  return recipe.isOk
    ? createSuccess({ ...recipe.value, sourceUrl: url })
    : createFailure('unreadable-site');
}
