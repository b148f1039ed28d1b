import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ImportFailure, ImportProgress, ImportSource } from '@application/import/import-job';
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
    mutationFn: async ({ source, signal }: { source: ImportSource; signal: AbortSignal }) => {
      const result = await importRecipe(source, services, {
        signal,
        onProgress: (progress) => {
          if (!signal.aborted) setLatestImport({ source, progress });
        },
      });
      if (result.isOk) {
        if (await openRecipe(result.value)) options.onImported?.();
        return null;
      }
      if (result.reason === 'cancelled') return null;
      options.onFailure?.(result.reason);
      return result.reason;
    },
  });

  function startImport(source: ImportSource): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setLatestImport(null);
    mutation.mutate({ source, signal: controllerRef.current.signal });
  }

  function resetImport(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  const resetOnBlur = useEffectEvent(resetImport);
  useEffect(() => (isFocused ? () => resetOnBlur() : undefined), [isFocused]);

  const failure = mutation.data ?? null;
  const failureMessage =
    failure && latestImport && describeFailure(failure, latestImport.source, latestImport.progress);
  return {
    runningImport: mutation.isPending ? latestImport : null,
    failure,
    failureMessage: mutation.isError ? UNEXPECTED_FAILURE_MESSAGE : failureMessage,
    startImport,
    resetImport,
  };
}
