import { Directory, Paths } from 'expo-file-system';

import { deviceGuideFiles } from '../device-guide-files';

// These tests run on the in-memory native module that expo-file-system supplies for Jest.
describe('deviceGuideFiles', () => {
  afterEach(() => {
    const directory = new Directory(Paths.document, 'guides');
    if (directory.exists) directory.delete();
  });

  it('lists no files before the first write', async () => {
    expect(await deviceGuideFiles.listFileNames()).toEqual([]);
  });

  it('lists a written file by name', async () => {
    await deviceGuideFiles.writeFile('first.json', '{}');
    expect(await deviceGuideFiles.listFileNames()).toEqual(['first.json']);
  });

  it('replaces the text of an existing file', async () => {
    await deviceGuideFiles.writeFile('first.json', 'a longer, partly written text');
    await deviceGuideFiles.writeFile('first.json', '½ cup crème 🥛');
    expect(await deviceGuideFiles.readFile('first.json')).toBe('½ cup crème 🥛');
  });

  it('deletes only the named file', async () => {
    await deviceGuideFiles.writeFile('first.json', '{}');
    await deviceGuideFiles.writeFile('second.json', '{}');
    await deviceGuideFiles.deleteFile('first.json');
    expect(await deviceGuideFiles.listFileNames()).toEqual(['second.json']);
  });

  it('rejects a read of a missing file', async () => {
    await expect(deviceGuideFiles.readFile('missing.json')).rejects.toThrow();
  });
});
