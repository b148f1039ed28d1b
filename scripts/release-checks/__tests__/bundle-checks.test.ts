import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from '../bundle-checks';
import { hasPassed } from '../check-result';

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'spoonswap-export-'));

function listIosFailures({ sources = ['/index.ts'], byteCount = 100 }) {
  const platform = { bundle: 'index.hbc' };
  writeFileSync(
    path.join(exportDirectory, 'metadata.json'),
    JSON.stringify({ fileMetadata: { ios: platform, android: platform } }),
  );
  writeFileSync(path.join(exportDirectory, 'index.hbc'), Buffer.alloc(byteCount));
  writeFileSync(path.join(exportDirectory, 'index.hbc.map'), JSON.stringify({ sources }));
  return checkBundles(exportDirectory)
    .filter((result) => !hasPassed(result) && result.name.startsWith('ios'))
    .map((result) => result.name);
}

afterAll(() => rmSync(exportDirectory, { recursive: true }));

it("accepts a library's directory that is named dev", () => {
  expect(listIosFailures({ sources: ['/index.ts', '/node_modules/example/dev/index.js'] })).toEqual(
    [],
  );
});

it.each(['/dev/scenarios.ts', '/test/fakes/storage.ts', '/src/domain/__tests__/fixtures.ts'])(
  'rejects a bundle with %s',
  (source) => {
    expect(listIosFailures({ sources: ['/index.ts', source] })).toEqual([
      'ios bundle has no development or test code',
    ]);
  },
);

it('rejects a source map whose paths do not start at the project root', () => {
  expect(listIosFailures({ sources: ['/checkout/index.ts'] })).toEqual([
    'ios bundle has the production entry',
  ]);
});

it('rejects a bundle of 8 MB', () => {
  expect(listIosFailures({ byteCount: 8_000_000 })).toEqual([
    'ios bundle (.hbc, 8.00 MB) is under 8 MB',
  ]);
});
