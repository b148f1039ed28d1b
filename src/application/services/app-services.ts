import type { CoreServices } from './core-services';
import type { GuideServices } from './guide-services';
import type { ImportServices } from './import-services';
import type { LibraryServices } from './library-services';

/** Every device capability that the app uses. An entry point builds one and passes it in. */
export type AppServices = CoreServices & GuideServices & ImportServices & LibraryServices;
