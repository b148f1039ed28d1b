import { createContext, use, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '../button';
import { Sheet } from './sheet';
import { useSheetState } from './use-sheet-state';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves with the user's answer once the sheet has left the screen. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const { subject: request, isVisible, open, close } = useSheetState<ConfirmationRequest>();
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);
  const isConfirmedRef = useRef(false);

  function settleRequest(): void {
    resolveRef.current?.(isConfirmedRef.current);
    isConfirmedRef.current = false;
  }

  function requestConfirmation(nextRequest: ConfirmationRequest): Promise<boolean> {
    settleRequest();
    open(nextRequest);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function confirmRequest(): void {
    isConfirmedRef.current = true;
    close();
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          isVisible={isVisible}
          title={request.title}
          subtitle={request.message}
          onClose={close}
          onDismissed={settleRequest}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={confirmRequest}
              />
              <Button label={request.cancelLabel ?? 'Cancel'} variant="secondary" onPress={close} />
            </>
          }
        />
      )}
    </ConfirmationContext>
  );
}
