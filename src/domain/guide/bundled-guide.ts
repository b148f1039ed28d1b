import bundledGuide from '@assets/guide.json';

import { createGuideIndex, type GuideIndex } from './guide-index';
import type { Guide } from './guide-schema';

let bundledIndex: GuideIndex | null = null;

/** `npm run guide:build` validates the bundled guide, so the app does not do it again at start. */
export function getBundledGuideIndex(): GuideIndex {
  bundledIndex ??= createGuideIndex(bundledGuide as unknown as Guide);
  return bundledIndex;
}
