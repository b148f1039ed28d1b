import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@application/services/app-services';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import type { GuideIndex } from '@domain/guide/guide-index';

export interface GuideState {
  index: GuideIndex;
  loadGuide: () => Promise<void>;
}

export function createGuideStore(_services: AppServices): StoreApi<GuideState> {
  return createStore<GuideState>(() => ({
    index: getBundledGuideIndex(),
    loadGuide: () => Promise.resolve(),
  }));
}
