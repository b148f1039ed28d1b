import { deviceChecksums } from '../device-checksums';

// The preset's mock returns an empty digest, so Node's implementation takes its place.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

describe('deviceChecksums', () => {
  it('computes a hexadecimal SHA-256 digest', async () => {
    expect(await deviceChecksums.computeSha256('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
