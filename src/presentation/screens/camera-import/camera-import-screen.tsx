import type { ReactElement } from 'react';

import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { PermissionGate } from '@presentation/screens/import/permission/permission-gate';

import { CameraFlow } from './camera-flow';

export function CameraImportScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Camera" />
      <PermissionGate kind="camera">
        <CameraFlow />
      </PermissionGate>
    </Screen>
  );
}
