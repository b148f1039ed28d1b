import type { UpdateServices } from '@application/guide/download-guide-update';
import { createGuideStore } from '@application/guide/guide-store';

import { createFakeContentSource, createFakeGuideServices } from './fakes/guide-services';

/** Starts a guide store as the app does. By default a valid next version is published. */
export async function startGuideStore(overrides: Partial<UpdateServices> = {}) {
  const store = createGuideStore({
    ...createFakeGuideServices(),
    connectivity: { isOnline: async () => true },
    ...overrides,
    contentSource: overrides.contentSource ?? createFakeContentSource(),
  });
  await store.getState().loadGuide();
  return {
    getVersion: () => store.getState().index.guide.meta.version,
    updateGuide: (onStage = jest.fn()) =>
      store.getState().updateGuide({ signal: new AbortController().signal, onStage }),
  };
}
