import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { createGuideIndex, type GuideIndex } from '@domain/guide/guide-index';

import {
  downloadGuideUpdate,
  type UpdateJob,
  type UpdateResult,
  type UpdateServices,
} from './download-guide-update';
import { loadStoredGuide } from './stored-guides';

export interface GuideState {
  index: GuideIndex;
  /** Replaces the bundled guide with a newer download, if an intact one is stored. */
  loadGuide: () => Promise<void>;
  /** A call made during an update shares that update's result. */
  updateGuide: (job: UpdateJob) => Promise<UpdateResult>;
}

export function createGuideStore(services: UpdateServices): StoreApi<GuideState> {
  let runningUpdate: Promise<UpdateResult> | null = null;

  return createStore<GuideState>((set, get) => {
    async function runUpdate(job: UpdateJob): Promise<UpdateResult> {
      const result = await downloadGuideUpdate(get().index.guide.meta.version, services, job);
      if (result.isOk && result.value) set({ index: createGuideIndex(result.value) });
      return result;
    }

    return {
      index: getBundledGuideIndex(),
      async loadGuide() {
        const guide = await loadStoredGuide(getBundledGuideIndex().guide.meta.version, services);
        if (guide) set({ index: createGuideIndex(guide) });
      },
      updateGuide(job) {
        runningUpdate ??= runUpdate(job).finally(() => {
          runningUpdate = null;
        });
        return runningUpdate;
      },
    };
  });
}
