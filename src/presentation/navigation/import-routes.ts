import { CameraImportScreen } from '@presentation/screens/camera-import/camera-import-screen';
import { LinkImportScreen } from '@presentation/screens/link-import/link-import-screen';
import { ScreenshotImportScreen } from '@presentation/screens/screenshot-import/screenshot-import-screen';
import { SharedImportScreen } from '@presentation/screens/shared-import/shared-import-screen';

export const IMPORT_ROUTES = {
  CameraImport: CameraImportScreen,
  LinkImport: LinkImportScreen,
  ScreenshotImport: ScreenshotImportScreen,
  SharedImport: SharedImportScreen,
};
