import type { ShareContext } from '@application/import/share-flows';
import { useServices, useStores } from '@presentation/app/app-context';

export function useShareContext(): ShareContext {
  return { stores: useStores(), temporaryImages: useServices().temporaryImages };
}
