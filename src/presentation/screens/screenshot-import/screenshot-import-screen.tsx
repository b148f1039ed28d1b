import type { ReactElement } from 'react';

import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { PermissionGate } from '@presentation/screens/import/permission/permission-gate';

import { ScreenshotFlow } from './screenshot-flow';

export function ScreenshotImportScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Screenshot" />
      <PermissionGate kind="photos">
        <ScreenshotFlow />
      </PermissionGate>
    </Screen>
  );
}
