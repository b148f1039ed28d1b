import {
  BUNDLED_VERSION,
  createFakeContentSource,
  createFakeGuideFiles,
  createFakeGuideServices,
  createGuideText,
} from '@test/fakes/guide-services';
import { startGuideStore } from '@test/guide-store-driver';

import { loadStoredGuide } from '../stored-guides';

let guideFiles;

async function downloadVersion(version, fileOverrides = {}) {
  const store = await startGuideStore({
    contentSource: createFakeContentSource(createGuideText(version), { version }),
    guideFiles: { ...guideFiles, ...fileOverrides },
  });
  return store.updateGuide();
}

async function getVersionAfterRestart(fileOverrides = {}) {
  return (await startGuideStore({ guideFiles: { ...guideFiles, ...fileOverrides } })).getVersion();
}

/** Writes `fraction` of the file and never returns to the caller, like a killed process. */
function killDuringWrite(version, fraction) {
  return new Promise((resolve) => {
    const writeFile = (name, text) => {
      resolve(guideFiles.writeFile(name, text.slice(0, text.length * fraction)));
      return new Promise(() => undefined);
    };
    void downloadVersion(version, { writeFile });
  });
}

const rejectCall = () => Promise.reject(new Error('I/O error'));

beforeEach(() => {
  guideFiles = createFakeGuideFiles();
});

describe('start-up', () => {
  it('loads the downloaded guide', async () => {
    await downloadVersion(501);
    expect(await getVersionAfterRestart()).toBe(501);
  });

  it('loads the bundled guide after a kill during the first write', async () => {
    await killDuringWrite(501, 0.5);
    expect(await getVersionAfterRestart()).toBe(BUNDLED_VERSION);
  });

  it.each([
    { fraction: 0, expectedVersion: 501 },
    { fraction: 0.999, expectedVersion: 501 },
    { fraction: 1, expectedVersion: 1002 },
  ])(
    'loads version $expectedVersion after a kill at $fraction of a later write',
    async ({ fraction, expectedVersion }) => {
      await downloadVersion(501);
      await killDuringWrite(1002, fraction);
      expect(await getVersionAfterRestart()).toBe(expectedVersion);
    },
  );

  it('ignores a damaged file that is still valid JSON', async () => {
    await downloadVersion(501);
    const [[name, text]] = guideFiles.textsByName;
    await guideFiles.writeFile(name, text.replace('["dairy"]', '[]'));
    expect(await getVersionAfterRestart()).toBe(BUNDLED_VERSION);
  });

  it('ignores a download of another schema version', async () => {
    await downloadVersion(501);
    const [[name, text]] = guideFiles.textsByName;
    await guideFiles.deleteFile(name);
    await guideFiles.writeFile(name.replace(/^guide-\d+/, 'guide-99'), text);
    expect(await getVersionAfterRestart()).toBe(BUNDLED_VERSION);
  });

  it.each(['listFileNames', 'readFile'])(
    'loads the bundled guide when %s rejects',
    async (methodName) => {
      await downloadVersion(501);
      expect(await getVersionAfterRestart({ [methodName]: rejectCall })).toBe(BUNDLED_VERSION);
    },
  );

  it('keeps a download that could not be read once', async () => {
    await downloadVersion(501);
    await getVersionAfterRestart({ readFile: rejectCall });
    expect(await getVersionAfterRestart()).toBe(501);
  });

  it.each([501, 502])(
    'discards download 501 when version %i is bundled',
    async (bundledVersion) => {
      await downloadVersion(501);
      const services = { ...createFakeGuideServices(), guideFiles };
      expect(await loadStoredGuide(bundledVersion, services)).toBeNull();
      expect(await guideFiles.listFileNames()).toEqual([]);
    },
  );
});

describe('a later download', () => {
  beforeEach(() => downloadVersion(501));

  it('deletes the previous file', async () => {
    await downloadVersion(502);
    expect(await guideFiles.listFileNames()).toEqual([expect.stringContaining('-502-')]);
  });

  it('succeeds when the previous file cannot be deleted', async () => {
    await downloadVersion(502, { deleteFile: rejectCall });
    expect(await getVersionAfterRestart()).toBe(502);
  });

  it('replaces the partial file of an interrupted attempt', async () => {
    await killDuringWrite(502, 0.5);
    await downloadVersion(502);
    expect(await getVersionAfterRestart()).toBe(502);
  });

  it('is skipped when its version is older', async () => {
    expect(await downloadVersion(500)).toEqual({ isOk: true, value: null });
  });

  it.each([
    { title: 'rejects', writeFile: rejectCall, expectedReason: 'write-failed' },
    {
      title: 'finds the disk full',
      writeFile: () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)')),
      expectedReason: 'storage-full',
    },
    {
      title: 'truncates silently',
      writeFile: (name, text) => guideFiles.writeFile(name, text.slice(0, -1)),
      expectedReason: 'write-failed',
    },
  ])(
    'leaves only the previous file when the write $title',
    async ({ writeFile, expectedReason }) => {
      expect(await downloadVersion(502, { writeFile })).toEqual({
        isOk: false,
        reason: expectedReason,
      });
      expect(await guideFiles.listFileNames()).toEqual([expect.stringContaining('-501-')]);
    },
  );
});
