import type { PageFetcher } from '@application/services/import-services';
import { createFailure, createSuccess } from '@domain/result';
import { PAGE_TIMEOUT_MS, pageFetcher } from '@infrastructure/import/page-fetcher';

import { simulateLatency } from './simulate-latency';

const RECIPE_DATA = {
  '@context': 'https://schema.org',
  '@type': 'Recipe',
  name: 'Lemon yogurt loaf',
  recipeYield: '8 slices',
  recipeIngredient: [
    '1½ cups all-purpose flour',
    '2 tsp baking powder',
    '¾ cup sugar',
    '2 eggs',
    '1 cup plain yogurt',
    '½ cup butter, melted',
    '2 tbsp lemon juice',
  ],
  recipeInstructions: [
    'Heat the oven to 350°F and line a loaf pan.',
    'Whisk the eggs, yogurt, sugar, butter and lemon juice.',
    'Fold in the flour and baking powder.',
    'Bake for 50 minutes, until a skewer comes out clean.',
  ],
};

export const SAMPLE_RECIPE_URL = 'https://recipe.example/lemon-loaf';
export const SAMPLE_REFUSED_URL = 'https://refused.example/lemon-loaf';
export const SAMPLE_RECIPE_HTML = `<script type="application/ld+json">${JSON.stringify(RECIPE_DATA)}</script>`;
const NEWS_HTML = '<h1>The market moves to Sundays</h1><p>Stalls will open at nine.</p>';

type PageResult = Awaited<ReturnType<PageFetcher['fetchPage']>>;

const SAMPLE_SITES: Record<string, { result: PageResult; latencyMs?: number }> = {
  'recipe.example': { result: createSuccess(SAMPLE_RECIPE_HTML) },
  'news.example': { result: createSuccess(NEWS_HTML) },
  'slow.example': { result: createFailure('timeout'), latencyMs: PAGE_TIMEOUT_MS },
  'refused.example': { result: createFailure('http-error') },
};

/** Answers for the sample sites itself, and sends any other address to the real fetcher. */
export const samplePageFetcher: PageFetcher = {
  async fetchPage(url, signal) {
    const site = SAMPLE_SITES[new URL(url).hostname];
    if (!site) return pageFetcher.fetchPage(url, signal);
    await simulateLatency(site.latencyMs);
    return site.result;
  },
};
