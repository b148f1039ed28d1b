import { useEffect, useState } from 'react';

import type { PermissionKind } from '@application/services/import-services';
import { useServices } from '@presentation/app/app-context';

import { useOnReturn } from '../use-on-return';

/** Requests `kind` once, and checks it again on each return. Null until the user has answered. */
export function usePermission(kind: PermissionKind): boolean | null {
  const { permissions } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void permissions.requestPermission(kind).then(setIsGranted);
  }, [kind, permissions]);

  // The system prompt itself makes the app leave and return, before the request has resolved.
  useOnReturn(() => {
    if (isGranted !== null) void permissions.hasPermission(kind).then(setIsGranted);
  });

  return isGranted;
}
