import { createDraftStore } from '@application/draft/draft-store';
import {
  createFakeTemporaryImages,
  createIncomingShare,
  RECIPE_HTML,
  RECIPE_URL,
} from '@test/fakes/import-services';
import { createFakeServices } from '@test/fakes/services';

import { createImportStore } from '../import-store';
import { deleteUnsharedImages, markShareImported, receiveShare } from '../share-flows';

const LINK_SHARE = createIncomingShare({ text: RECIPE_URL });
const LINK_SOURCE = { kind: 'link', url: RECIPE_URL, pageHtml: null } as const;
const IMAGE_SHARE = createIncomingShare({ imageUris: ['front.jpg'] });

function createContext() {
  return {
    stores: { draft: createDraftStore(createFakeServices()), import: createImportStore() },
    temporaryImages: createFakeTemporaryImages(),
  };
}

it('keeps the pending share when an empty one arrives', () => {
  const context = createContext();
  receiveShare(LINK_SHARE, context);

  receiveShare(createIncomingShare({ text: ' \n' }), context);

  expect(context.stores.import.getState().pendingShare).toEqual(LINK_SOURCE);
});

it('recognizes a repeat of the pending share and keeps its images', () => {
  const context = createContext();
  receiveShare(IMAGE_SHARE, context);

  expect(receiveShare(IMAGE_SHARE, context)).toBe('repeated');
  expect(context.temporaryImages.deletedUris).toEqual([]);
});

it("accepts a pending link again when it comes with the browser's page data", () => {
  const context = createContext();
  receiveShare(LINK_SHARE, context);

  expect(receiveShare({ ...LINK_SHARE, pageHtml: RECIPE_HTML }, context)).toBe('accepted');
});

it('accepts an imported share again once its draft is gone', () => {
  const context = createContext();
  markShareImported(LINK_SOURCE, context);

  expect(receiveShare(LINK_SHARE, context)).toBe('accepted');
});

it('keeps a share that arrived during the import of another', () => {
  const context = createContext();
  receiveShare(IMAGE_SHARE, context);

  markShareImported(LINK_SOURCE, context);

  expect(context.stores.import.getState().pendingShare?.kind).toBe('images');
});

it('deletes the images of a share that is replaced', () => {
  const context = createContext();
  receiveShare(IMAGE_SHARE, context);

  receiveShare(LINK_SHARE, context);

  expect(context.temporaryImages.deletedUris).toEqual(['front.jpg']);
});

it('deletes the preview image of a link', () => {
  const context = createContext();

  receiveShare({ ...LINK_SHARE, imageUris: ['preview.jpg'] }, context);

  expect(context.temporaryImages.deletedUris).toEqual(['preview.jpg']);
});

it('spares the pending share when leftover images are deleted', () => {
  const context = createContext();
  receiveShare(IMAGE_SHARE, context);

  deleteUnsharedImages(['old.jpg', 'front.jpg'], context);

  expect(context.temporaryImages.deletedUris).toEqual(['old.jpg']);
});
