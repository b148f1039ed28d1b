import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { UpdateStage } from '@application/guide/download-guide-update';
import { useGuideStore } from '@presentation/app/app-context';

import { reportUpdateError, reportUpdateResult } from './report-update';

interface GuideUpdate {
  /** Null while no update runs. */
  stage: UpdateStage | null;
  startUpdate: () => void;
  cancelUpdate: () => void;
}

export function useGuideUpdate(): GuideUpdate {
  const updateGuide = useGuideStore((state) => state.updateGuide);
  const [stage, setStage] = useState<UpdateStage | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const { mutate } = useMutation({
    mutationFn: (signal: AbortSignal) => updateGuide({ signal, onStage: setStage }),
    onSuccess: reportUpdateResult,
    onError: reportUpdateError,
    onSettled: () => {
      controllerRef.current = null;
      setStage(null);
    },
  });

  function startUpdate(): void {
    // A double tap keeps the controller of the update that the first tap started.
    controllerRef.current = controllerRef.current ?? new AbortController();
    mutate(controllerRef.current.signal);
  }

  return { stage, startUpdate, cancelUpdate: () => controllerRef.current?.abort() };
}
