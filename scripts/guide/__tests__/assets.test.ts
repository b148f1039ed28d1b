import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSha256 } from '@test/fakes/guide-services';
import { compileGuide } from '../compile-guide';
import { formatAssets } from '../format-assets';
import { CONTENT_FILES, ROOT_DIRECTORY } from './content-fixture';

const { guide, errors } = compileGuide(CONTENT_FILES);

function readAsset(fileName: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'assets', fileName), 'utf8');
}

it('compiles content/ without errors', () => {
  expect(errors).toEqual([]);
});

it.each(['guide.json', 'guide-manifest.json'])(
  'has the assets/%s that `npm run guide:build` writes',
  (fileName) => {
    const expectedText = guide ? formatAssets(guide)[fileName] : '';
    expect(computeSha256(readAsset(fileName))).toBe(computeSha256(expectedText));
  },
);

it('gives the SHA-256 of the guide file in the manifest', () => {
  const { checksum, url } = JSON.parse(readAsset('guide-manifest.json'));
  expect(checksum).toBe(computeSha256(readAsset(url)));
});
