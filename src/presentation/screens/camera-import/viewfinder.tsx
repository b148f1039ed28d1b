import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Camera } from '@application/services/import-services';
import { useServices } from '@presentation/app/app-context';
import { useDeviceViews } from '@presentation/app/device-views';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { BottomBar } from '@presentation/components/screen';
import { StateView } from '@presentation/components/state-view';
import { PasteTextButton } from '@presentation/screens/import/paste-text-button';

import { CameraControls } from './camera-controls';
import { PhotoFrame } from './photo-frame';

interface ViewfinderProps {
  pageIndex: number;
  imageUris: readonly string[];
  onCapture: (uri: string) => void;
  onShowPages: () => void;
}

export function Viewfinder({
  pageIndex,
  imageUris,
  onCapture,
  onShowPages,
}: ViewfinderProps): ReactElement {
  const { CameraPreview } = useDeviceViews();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState<Camera | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'capture-failed' | 'unavailable'>(
    'idle',
  );
  const hasPages = imageUris.length > 0;

  async function takePhoto(): Promise<void> {
    if (!camera) return;
    haptics.playSelection();
    setStatus('capturing');
    const photo = await camera.takePhoto();
    if (photo.isOk) onCapture(photo.value);
    else setStatus(photo.reason);
  }

  function restartCamera(): void {
    setCamera(null);
    setStatus('idle');
  }

  if (status === 'unavailable') {
    return (
      <StateView
        icon="camera-outline"
        tone="warning"
        title="The camera didn't start"
        message="Another app may be using it. Close that app, then try again."
      >
        <Button label="Try again" onPress={restartCamera} />
        {hasPages ? (
          <Button label="Show pages" variant="secondary" onPress={onShowPages} />
        ) : (
          <PasteTextButton />
        )}
      </StateView>
    );
  }
  return (
    <>
      <PhotoFrame
        hint={
          pageIndex === 0 ? 'Fit the recipe in the frame' : `Fit page ${pageIndex + 1} in the frame`
        }
      >
        {isFocused && (
          <CameraPreview
            isTorchOn={isTorchOn}
            onReady={setCamera}
            onError={() => setStatus('unavailable')}
          />
        )}
      </PhotoFrame>
      <BottomBar>
        {status === 'capture-failed' && (
          <Notice tone="danger" message="The photo wasn't taken. Try again." />
        )}
        <CameraControls
          isTorchOn={isTorchOn}
          isReady={camera !== null}
          isCapturing={status === 'capturing'}
          imageUris={imageUris}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onCapture={takePhoto}
          onShowPages={onShowPages}
        />
      </BottomBar>
    </>
  );
}
