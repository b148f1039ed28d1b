import { listMergedPermissions } from '../android-permissions';

function createManifest(name: string, attributes = {}) {
  const permission = { $: { 'android:name': `android.permission.${name}`, ...attributes } };
  return { manifest: { $: { 'xmlns:android': '' }, queries: [], 'uses-permission': [permission] } };
}

it('includes a permission that only a library declares', () => {
  expect(
    listMergedPermissions(createManifest('INTERNET'), [createManifest('RECORD_AUDIO')]),
  ).toEqual(['INTERNET', 'RECORD_AUDIO']);
});

it("omits a library's permission that the app removes", () => {
  const appManifest = createManifest('RECORD_AUDIO', { 'tools:node': 'remove' });

  expect(listMergedPermissions(appManifest, [createManifest('RECORD_AUDIO')])).toEqual([]);
});
