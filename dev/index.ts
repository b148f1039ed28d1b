import { registerRootComponent } from 'expo';

import { createCoreServices } from '@infrastructure/core/create-core-services';
import { createApp } from '@presentation/app/create-app';

import { createDevGuideServices } from './guide-services';
import { createDevImportServices } from './import-services';
import { simulateFontScale } from './large-text';
import { createDevLibraryServices, createDevStorage } from './library-services';
import { hasScenario } from './scenarios';

if (hasScenario('large-text')) simulateFontScale(2);

const coreServices = createCoreServices();

registerRootComponent(
  createApp({
    ...coreServices,
    storage: createDevStorage(coreServices.storage),
    connectivity: { isOnline: () => Promise.resolve(!hasScenario('offline')) },
    ...createDevGuideServices(),
    ...createDevImportServices(),
    ...createDevLibraryServices(),
  }),
);
