import type { PropsWithChildren, ReactNode } from 'react';

import type { PermissionKind } from '@application/services/import-services';
import { useServices } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StateView } from '@presentation/components/state-view';
import { showToast } from '@presentation/components/toast';

import { PasteTextButton } from '../paste-text-button';
import { usePermission } from './use-permission';

const DENIED_STATES = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'To photograph a recipe, open Settings, choose Spoonswap and turn on Camera.',
  },
  photos: {
    icon: 'images-outline',
    title: 'Photo access is off',
    message: 'To use a screenshot, open Settings, choose Spoonswap and allow Photos.',
  },
} as const;

/** Renders `children` while the permission is granted, and how to grant it while it is denied. */
export function PermissionGate({
  kind,
  children,
}: PropsWithChildren<{ kind: PermissionKind }>): ReactNode {
  const { permissions } = useServices();
  const isGranted = usePermission(kind);

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(() => showToast('error', "Settings didn't open. Open it from your home screen."));
  }

  if (isGranted === null) return null;
  if (isGranted) return children;
  return (
    <StateView {...DENIED_STATES[kind]}>
      <Button label="Open Settings" onPress={openSettings} />
      <PasteTextButton />
    </StateView>
  );
}
