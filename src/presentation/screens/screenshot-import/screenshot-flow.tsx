import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { MAX_IMAGE_COUNT } from '@application/import/import-images';
import { pickImages } from '@application/import/pick-images';
import { useServices } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StateView } from '@presentation/components/state-view';
import { OFFLINE_MESSAGE } from '@presentation/screens/import/job/describe-failure';
import { ProgressView } from '@presentation/screens/import/job/progress-view';
import { useImportJob } from '@presentation/screens/import/job/use-import-job';
import { PagesView } from '@presentation/screens/import/pages/pages-view';
import { usePageImages } from '@presentation/screens/import/pages/use-page-images';
import { PasteTextButton } from '@presentation/screens/import/paste-text-button';

const EMPTY_STATE = {
  icon: 'images-outline',
  title: 'Pick your screenshots',
  message: `Choose up to ${MAX_IMAGE_COUNT} images of one recipe. They're read on this phone.`,
} as const;

const FAILURE_STATES = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: OFFLINE_MESSAGE,
    message: 'Connect to load a photo kept in the cloud, or choose one saved on this phone.',
  },
  'pick-failed': {
    icon: 'image-outline',
    tone: 'warning',
    title: "That photo couldn't be opened",
    message: 'Try again, or choose another one.',
  },
} as const;

/** Opens the system picker at once, then shows what was chosen. */
export function ScreenshotFlow(): ReactElement {
  const services = useServices();
  const job = useImportJob('screenshot');
  const [imageUris, changeImageUris] = usePageImages();
  const picker = useMutation({
    mutationFn: () => pickImages(MAX_IMAGE_COUNT - imageUris.length, services),
    onSuccess: (result) => {
      if (!result.isOk) return;
      job.resetImport();
      changeImageUris([...imageUris, ...result.value]);
    },
  });
  const openPicker = picker.mutate;
  const failureState = picker.data?.isOk === false ? FAILURE_STATES[picker.data.reason] : null;

  useEffect(() => openPicker(), [openPicker]);

  function changePages(nextUris: string[]): void {
    picker.reset();
    job.resetImport();
    changeImageUris(nextUris);
  }

  if (job.runningImport)
    return <ProgressView runningImport={job.runningImport} onCancel={job.resetImport} />;
  if (imageUris.length === 0) {
    return (
      <StateView {...(failureState ?? EMPTY_STATE)}>
        <Button label="Choose images" isBusy={picker.isPending} onPress={openPicker} />
        <PasteTextButton />
      </StateView>
    );
  }
  return (
    <PagesView
      imageUris={imageUris}
      failureMessage={failureState?.title ?? job.failureMessage}
      isBusy={picker.isPending}
      onChange={changePages}
      onAdd={openPicker}
      onRead={() => {
        picker.reset();
        job.startImport({ kind: 'images', imageUris });
      }}
    />
  );
}
