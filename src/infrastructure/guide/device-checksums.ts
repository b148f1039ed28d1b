import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Checksums } from '@application/services/guide-services';

export const deviceChecksums: Checksums = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
