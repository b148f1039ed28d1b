import type { AppStores } from '@application/app-stores';
import type { TemporaryImages } from '@application/services/import-services';
import { routeShare, type IncomingShare } from '@domain/import/share/route-share';

import type { ImportSource } from './import-job';

export interface ShareContext {
  stores: Pick<AppStores, 'draft' | 'import'>;
  temporaryImages: TemporaryImages;
}

function getImageUris(share: ImportSource | null): string[] {
  return share?.kind === 'images' ? share.imageUris : [];
}

/** Shared images are named by their content, so equal URIs mean equal images. */
function getShareKey(share: ImportSource): string {
  return share.kind === 'link' ? share.url : JSON.stringify(share);
}

function isRepeatedShare(share: ImportSource, { stores }: ShareContext): boolean {
  const { pendingShare, importedShareKey } = stores.import.getState();
  const { draft } = stores.draft.getState();
  const hasSharedDraft = draft?.sourceKind === 'share' && draft.editingRecipeId === null;
  if (hasSharedDraft && getShareKey(share) === importedShareKey) return true;
  // A pending link that arrives again with the browser's page data is a new share.
  return JSON.stringify(share) === JSON.stringify(pendingShare);
}

/** Deletes those of `imageUris` that the pending share does not hold. */
export function deleteUnsharedImages(imageUris: readonly string[], context: ShareContext): void {
  const keptUris = getImageUris(context.stores.import.getState().pendingShare);
  context.temporaryImages.deleteImages(imageUris.filter((uri) => !keptUris.includes(uri)));
}

/** Null discards the pending share. */
export function setPendingShare(share: ImportSource | null, context: ShareContext): void {
  const previousUris = getImageUris(context.stores.import.getState().pendingShare);
  context.stores.import.setState({ pendingShare: share });
  deleteUnsharedImages(previousUris, context);
}

/** Makes `incomingShare` the pending share, unless it is empty or repeated. */
export function receiveShare(
  incomingShare: IncomingShare,
  context: ShareContext,
): 'accepted' | 'empty' | 'repeated' {
  const share = routeShare(incomingShare);
  if (!share) return 'empty';
  const isRepeated = isRepeatedShare(share, context);
  if (!isRepeated) setPendingShare(share, context);
  deleteUnsharedImages(incomingShare.imageUris, context);
  return isRepeated ? 'repeated' : 'accepted';
}

export function markShareImported(share: ImportSource, context: ShareContext): void {
  context.stores.import.setState({ importedShareKey: getShareKey(share) });
  // A newer share may have arrived during the import.
  if (context.stores.import.getState().pendingShare === share) setPendingShare(null, context);
}
