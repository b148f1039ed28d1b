import { createContext, use, type ComponentType } from 'react';

import type { CameraPreviewProps } from '@application/services/import-services';

/** The device capabilities that are components. An entry point passes them in with the services. */
export interface DeviceViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
}

export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = use(DeviceViewsContext);
  if (!views) throw new Error('DeviceViewsContext is missing; render inside createApp');
  return views;
}
