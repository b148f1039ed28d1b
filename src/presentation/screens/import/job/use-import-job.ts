import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type {
  ImportFailure,
  ImportProgress,
  ImportResult,
  ImportSource,
} from '@application/import/import-job';
import { importRecipe } from '@application/import/import-recipe';
import type { SourceKind } from '@domain/recipe/recipe';
import { useServices } from '@presentation/app/app-context';

import { describeFailure, UNEXPECTED_FAILURE_MESSAGE } from './describe-failure';
import { useOpenRecipe } from './use-open-recipe';

interface ImportJobOptions {
  /** Called once the recipe has become the draft. */
  onImported?: () => void;
  onFailure?: (failure: ImportFailure) => void;
}

export interface RunningImport {
  source: ImportSource;
  progress: ImportProgress;
}

interface ImportJobState {
  runningImport: RunningImport | null;
  failure: ImportFailure | null;
  failureMessage: string | null;
  startImport: (source: ImportSource) => void;
  /** Cancels a running import and clears the last failure. */
  resetImport: () => void;
}

function getFailure(result: ImportResult | undefined): ImportFailure | null {
  return !result || result.isOk || result.reason === 'cancelled' ? null : result.reason;
}

/** Runs one import at a time for a screen, and cancels it when the screen loses focus. */
export function useImportJob(
  sourceKind: SourceKind,
  options: ImportJobOptions = {},
): ImportJobState {
  const services = useServices();
  const openRecipe = useOpenRecipe(sourceKind);
  const isFocused = useIsFocused();
  const controllerRef = useRef<AbortController>(null);
  const [latestImport, setLatestImport] = useState<RunningImport | null>(null);

  const mutation = useMutation({
    mutationFn: ({ source, signal }: { source: ImportSource; signal: AbortSignal }) =>
      importRecipe(source, services, {
        signal,
        onProgress: (progress) => {
          if (!signal.aborted) setLatestImport({ source, progress });
        },
      }),
  });

  async function finishImport(result: ImportResult, signal: AbortSignal): Promise<void> {
    if (!result.isOk) {
      if (result.reason !== 'cancelled') options.onFailure?.(result.reason);
    } else if (await openRecipe(result.value)) {
      options.onImported?.();
    } else if (!signal.aborted) {
      // The user kept the draft, and no newer import has started meanwhile.
      mutation.reset();
    }
  }

  function startImport(source: ImportSource): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setLatestImport(null);
    mutation.mutate({ source, signal }, { onSuccess: (result) => finishImport(result, signal) });
  }

  function resetImport(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  const resetOnBlur = useEffectEvent(resetImport);
  useEffect(() => (isFocused ? () => resetOnBlur() : undefined), [isFocused]);

  const failure = getFailure(mutation.data);
  const failureMessage =
    failure && latestImport && describeFailure(failure, latestImport.source, latestImport.progress);
  return {
    runningImport: mutation.isPending || mutation.data?.isOk ? latestImport : null,
    failure,
    failureMessage: mutation.isError ? UNEXPECTED_FAILURE_MESSAGE : failureMessage,
    startImport,
    resetImport,
  };
}
