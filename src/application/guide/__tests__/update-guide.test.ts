import { createSuccess, createFailure } from '@domain/result';
import {
  BUNDLED_VERSION,
  createFakeContentSource,
  createFakeGuideFiles,
  createGuideText,
  NEXT_VERSION,
} from '@test/fakes/guide-services';
import { startGuideStore } from '@test/guide-store-driver';

const GUIDE_TEXT = createGuideText();
const MANIFEST_URL = 'https://guide.example/content/manifest.json';

const createSourceWithManifest = (fields) => createFakeContentSource(GUIDE_TEXT, fields);
const createSourceWithOverrides = (overrides) => ({
  ...createFakeContentSource(GUIDE_TEXT),
  ...overrides,
});

describe('updateGuide', () => {
  it('applies a newer guide', async () => {
    const store = await startGuideStore();
    await store.updateGuide();
    expect(store.getVersion()).toBe(NEXT_VERSION);
  });

  it('reports each stage in order', async () => {
    const onStage = jest.fn();
    await (await startGuideStore()).updateGuide(onStage);
    expect(onStage.mock.calls.flat()).toEqual(['checking', 'downloading', 'installing']);
  });

  it.each([
    { url: 'guide.json', expectedUrl: 'https://guide.example/content/guide.json' },
    { url: '../v2/guide.json', expectedUrl: 'https://guide.example/v2/guide.json' },
    { url: '//cdn.example/guide.json', expectedUrl: 'https://cdn.example/guide.json' },
    { url: 'https://cdn.example/g.json?v=2', expectedUrl: 'https://cdn.example/g.json?v=2' },
  ])('resolves the guide address "$url"', async ({ url, expectedUrl }) => {
    const contentSource = createSourceWithManifest({ url });
    await (await startGuideStore({ contentSource })).updateGuide();
    expect(contentSource.requestedUrls).toEqual([MANIFEST_URL, expectedUrl]);
  });

  it('downloads no guide when the published version is the current one', async () => {
    const contentSource = createSourceWithManifest({ version: BUNDLED_VERSION });
    const result = await (await startGuideStore({ contentSource })).updateGuide();
    expect(result).toEqual({ isOk: true, value: null });
    expect(contentSource.requestedUrls).toEqual([MANIFEST_URL]);
  });

  it('runs one update for concurrent calls', async () => {
    const contentSource = createFakeContentSource(GUIDE_TEXT);
    const store = await startGuideStore({ contentSource });
    await Promise.all([store.updateGuide(), store.updateGuide()]);
    expect(contentSource.requestedUrls).toHaveLength(2);
  });

  it('makes no request while offline', async () => {
    const contentSource = createFakeContentSource(GUIDE_TEXT);
    const store = await startGuideStore({
      contentSource,
      connectivity: { isOnline: async () => false },
    });
    expect(await store.updateGuide()).toEqual({ isOk: false, reason: 'offline' });
    expect(contentSource.requestedUrls).toEqual([]);
  });

  it('reports a connection lost during the download as offline', async () => {
    let isOnline = true;
    const fetchGuide = async () => {
      isOnline = false;
      return createFailure('network-error');
    };
    const store = await startGuideStore({
      contentSource: createSourceWithOverrides({ fetchGuide }),
      connectivity: { isOnline: async () => isOnline },
    });
    expect(await store.updateGuide()).toEqual({ isOk: false, reason: 'offline' });
  });

  it.each([
    ['no manifest address', 'not-configured', createSourceWithOverrides({ manifestUrl: null })],
    [
      'an HTTP manifest address',
      'insecure-url',
      createSourceWithOverrides({ manifestUrl: 'http://guide.example/manifest.json' }),
    ],
    [
      'a malformed manifest address',
      'insecure-url',
      createSourceWithOverrides({ manifestUrl: 'guide.example' }),
    ],
    [
      'an HTTP guide address',
      'insecure-url',
      createSourceWithManifest({ url: 'http://guide.example/guide.json' }),
    ],
    [
      'a manifest timeout',
      'timeout',
      createSourceWithOverrides({ fetchManifest: async () => createFailure('timeout') }),
    ],
    [
      'a guide timeout',
      'timeout',
      createSourceWithOverrides({ fetchGuide: async () => createFailure('timeout') }),
    ],
    [
      'an oversized guide',
      'too-large',
      createSourceWithOverrides({ fetchGuide: async () => createFailure('too-large') }),
    ],
    [
      'a captive portal page',
      'invalid-manifest',
      createSourceWithOverrides({ fetchManifest: async () => createSuccess('<h1>Sign in</h1>') }),
    ],
    [
      'a checksum that is a path',
      'invalid-manifest',
      createSourceWithManifest({ checksum: '../preferences' }),
    ],
    ['a fractional version', 'invalid-manifest', createSourceWithManifest({ version: 99.5 })],
    ['another schema version', 'schema-mismatch', createSourceWithManifest({ schemaVersion: 99 })],
    [
      'a wrong checksum',
      'checksum-mismatch',
      createSourceWithManifest({ checksum: 'a'.repeat(64) }),
    ],
    ['truncated JSON', 'invalid-content', createFakeContentSource(GUIDE_TEXT.slice(0, 500))],
    [
      'a guide of another schema than its manifest',
      'invalid-content',
      createFakeContentSource(createGuideText(NEXT_VERSION, { schemaVersion: 99 })),
    ],
    [
      'components without foods',
      'invalid-content',
      createFakeContentSource(createGuideText(NEXT_VERSION, { foods: [] })),
    ],
    [
      'a guide of another version than its manifest',
      'version-mismatch',
      createFakeContentSource(createGuideText(BUNDLED_VERSION)),
    ],
  ])(
    'refuses %s as "%s" and keeps the current guide',
    async (_title, expectedReason, contentSource) => {
      const guideFiles = createFakeGuideFiles();
      const store = await startGuideStore({ contentSource, guideFiles });
      expect(await store.updateGuide()).toEqual({ isOk: false, reason: expectedReason });
      expect(store.getVersion()).toBe(BUNDLED_VERSION);
      expect(await guideFiles.listFileNames()).toEqual([]);
    },
  );
});
