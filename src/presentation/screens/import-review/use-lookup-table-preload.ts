import { useEffect } from 'react';

import { getCompiledRules } from '@domain/conversion/rules/compile-rules';
import { getLexicon } from '@domain/guide/lexicon';
import { useGuideStore } from '@presentation/app/app-context';

/** Long enough for the screen's transition to have ended. */
const PRELOAD_DELAY_MS = 600;

/** Builds the guide's lookup tables while the user reads, so that Adapt and Save need not. */
export function useLookupTablePreload(): void {
  const index = useGuideStore((state) => state.index);

  useEffect(() => {
    const timer = setTimeout(() => {
      getLexicon(index);
      getCompiledRules(index);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);
}
