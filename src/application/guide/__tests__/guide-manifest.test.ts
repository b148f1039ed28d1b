import bundledManifest from '@assets/guide-manifest.json';

import { parseManifest } from '../guide-manifest';

const MANIFEST_URL = 'https://guide.example/guide-manifest.json';

describe('parseManifest', () => {
  it('accepts the manifest that the guide build writes', () => {
    const result = parseManifest(JSON.stringify(bundledManifest), MANIFEST_URL);
    expect(result.value).toEqual({ ...bundledManifest, url: 'https://guide.example/guide.json' });
  });

  it('lowercases the checksum', () => {
    const text = JSON.stringify({ ...bundledManifest, checksum: 'AB'.repeat(32) });
    expect(parseManifest(text, MANIFEST_URL).value.checksum).toBe('ab'.repeat(32));
  });
});
