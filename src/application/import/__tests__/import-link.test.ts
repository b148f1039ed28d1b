import { createFailure } from '@domain/result';
import { RECIPE_HTML, RECIPE_URL, REFUSED_URL } from '@test/fakes/import-services';
import { createFakeServices, OFFLINE_CONNECTIVITY } from '@test/fakes/services';

import { importRecipe } from '../import-recipe';

const LINK = { kind: 'link', url: RECIPE_URL, pageHtml: null } as const;
const JOB = { signal: new AbortController().signal, onProgress: () => undefined };

it('reports each stage in order', async () => {
  const stages: string[] = [];

  await importRecipe(LINK, createFakeServices(), {
    ...JOB,
    onProgress: ({ stage }) => stages.push(stage),
  });

  expect(stages).toEqual(['fetching-page', 'finding-recipe', 'checking-lines', 'done']);
});

it.each(['timeout', 'http-error', 'network-error', 'too-large'] as const)(
  'reports %s as an unreadable site',
  async (reason) => {
    const services = createFakeServices({
      pageFetcher: { fetchPage: async () => createFailure(reason) },
    });

    expect(await importRecipe(LINK, services, JOB)).toEqual({
      isOk: false,
      reason: 'unreadable-site',
    });
  },
);

it('reports a connection that was lost during the request as offline', async () => {
  const isOnline = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  const services = createFakeServices({ connectivity: { isOnline } });

  expect(await importRecipe({ ...LINK, url: REFUSED_URL }, services, JOB)).toEqual({
    isOk: false,
    reason: 'offline',
  });
});

it("reads a browser's page data without a connection", async () => {
  const services = createFakeServices({ connectivity: OFFLINE_CONNECTIVITY });

  const result = await importRecipe(
    { ...LINK, url: REFUSED_URL, pageHtml: RECIPE_HTML },
    services,
    JOB,
  );

  expect(result).toMatchObject({
    value: { title: 'Leek soup', sourceUrl: 'https://refused.example/pie' },
  });
});

it('drops a page that arrives after the import was cancelled', async () => {
  const result = await importRecipe(LINK, createFakeServices(), {
    ...JOB,
    signal: AbortSignal.abort(),
  });

  expect(result).toEqual({ isOk: false, reason: 'cancelled' });
});
