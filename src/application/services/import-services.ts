import type { LineFields } from '@domain/import/line/line-fields';
import type { OcrLine } from '@domain/import/ocr/ocr-page';
import type { IncomingShare } from '@domain/import/share/route-share';
import type { Result } from '@domain/result';

import type { FetchFailure } from './http';

export interface PageFetcher {
  fetchPage: (url: string, signal: AbortSignal) => Promise<Result<string, FetchFailure>>;
}

export type PermissionKind = 'camera' | 'photos';

export interface Permissions {
  /** Shows the system prompt if the system still allows one. True when access is granted. */
  requestPermission: (kind: PermissionKind) => Promise<boolean>;
  /** Never prompts. */
  hasPermission: (kind: PermissionKind) => Promise<boolean>;
  /** Rejects when the system settings cannot be opened. */
  openSettings: () => Promise<void>;
}

export interface Camera {
  /** Returns the URI of a temporary image. */
  takePhoto: () => Promise<Result<string, 'capture-failed'>>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady: (camera: Camera) => void;
  onError: () => void;
}

export interface ImagePicker {
  /** Returns the URIs of temporary copies in the order chosen, and none when the user cancels. */
  pickImages: (maxCount: number) => Promise<Result<string[], 'pick-failed'>>;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageTiler {
  /** Writes the upright, downscaled temporary images that `planImageTiles` describes. */
  createTiles: (uri: string) => Promise<Result<ImageFile[], 'unreadable-image'>>;
}

export interface TemporaryImages {
  listImages: () => string[];
  /** Skips any URI outside the app's own directories, so an original is never deleted. */
  deleteImages: (uris: readonly string[]) => void;
}

export interface OcrReader {
  recognizeLines: (tileUri: string) => Promise<Result<OcrLine[], 'recognition-failed'>>;
}

/** The system's on-device language model. Both methods may reject. */
export interface IngredientReader {
  isAvailable: () => Promise<boolean>;
  splitLine: (text: string) => Promise<LineFields>;
}

export type ShareListener = (share: Result<IncomingShare, 'unreadable-share'>) => void;

export interface IncomingShares {
  /** Reports the share that launched the app and each later one. Returns the unsubscribe function. */
  addListener: (listener: ShareListener) => () => void;
}

export interface ImportServices {
  pageFetcher: PageFetcher;
  permissions: Permissions;
  imagePicker: ImagePicker;
  imageTiler: ImageTiler;
  temporaryImages: TemporaryImages;
  ocrReader: OcrReader;
  ingredientReader: IngredientReader;
  incomingShares: IncomingShares;
}
