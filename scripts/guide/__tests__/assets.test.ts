import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { compileGuide } from '../compile-guide';
import { formatAssets } from '../format-assets';
import { CONTENT_FILES, ROOT_DIRECTORY } from './content-fixture';

const { guide, errors } = compileGuide(CONTENT_FILES);

function readAsset(fileName: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'assets', fileName), 'utf8');
}

function getChecksum(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

it('compiles content/ without errors', () => {
  expect(errors).toEqual([]);
});

it.each(['guide.json', 'guide-manifest.json'])(
  'has the assets/%s that `npm run guide:build` writes',
  (fileName) => {
    const expectedText = guide ? formatAssets(guide)[fileName] : '';
    expect(getChecksum(readAsset(fileName))).toBe(getChecksum(expectedText));
  },
);

it('gives the SHA-256 of the guide file in the manifest', () => {
  const { checksum, url } = JSON.parse(readAsset('guide-manifest.json'));
  expect(checksum).toBe(getChecksum(readAsset(url)));
});
