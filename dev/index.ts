import { registerRootComponent } from 'expo';

import { createCoreServices } from '@infrastructure/core/create-core-services';
import { createApp } from '@presentation/app/create-app';

import { createDevGuideServices } from './guide-services';
import { SampleCameraPreview } from './import/sample-camera-preview';
import { createDevImportServices } from './import-services';
import { simulateFontScale } from './large-text';
import { createDevLibraryServices } from './library-services';
import { createDevStorage } from './library-storage';
import { hasScenario } from './scenarios';

if (hasScenario('large-text')) simulateFontScale(2);

const coreServices = createCoreServices();

registerRootComponent(
  createApp(
    {
      ...coreServices,
      storage: createDevStorage(coreServices.storage),
      connectivity: { isOnline: () => Promise.resolve(!hasScenario('offline')) },
      ...createDevGuideServices(),
      ...createDevImportServices(),
      ...createDevLibraryServices(),
    },
    { CameraPreview: SampleCameraPreview },
  ),
);
