import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createCoreServices } from '@infrastructure/core/create-core-services';
import { createGuideServices } from '@infrastructure/guide/create-guide-services';
import { createImportServices } from '@infrastructure/import/create-import-services';
import { DeviceCameraPreview } from '@infrastructure/import/device-camera-preview';
import { createLibraryServices } from '@infrastructure/library/create-library-services';
import { createApp } from '@presentation/app/create-app';

void preventAutoHideAsync();

registerRootComponent(
  createApp(
    {
      ...createCoreServices(),
      ...createGuideServices(),
      ...createImportServices(),
      ...createLibraryServices(),
    },
    { CameraPreview: DeviceCameraPreview },
  ),
);
