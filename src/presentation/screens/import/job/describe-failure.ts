import { MAX_IMAGE_COUNT } from '@application/import/import-images';
import type { ImportFailure, ImportProgress, ImportSource } from '@application/import/import-job';

export const OFFLINE_MESSAGE = 'Needs internet connection';
export const UNEXPECTED_FAILURE_MESSAGE = "This couldn't be read. Try again, or paste the text.";

/** `progress` is the last that the failed import reported; it identifies the image at fault. */
export function describeFailure(
  failure: ImportFailure,
  source: ImportSource,
  { imageIndex = 0 }: ImportProgress,
): string {
  const hasSeveralImages = source.kind === 'images' && source.imageUris.length > 1;
  const imageName = hasSeveralImages ? `page ${imageIndex + 1}` : 'this image';
  const messages: Record<ImportFailure, string> = {
    offline: OFFLINE_MESSAGE,
    'unreadable-site': "This site couldn't be read — share it from the browser or paste the text",
    'too-many-images': `A recipe can have up to ${MAX_IMAGE_COUNT} pages. Remove the ones you don't need.`,
    'unreadable-image': `Couldn't open ${imageName}. Remove it and add it again.`,
    'recognition-failed': `Couldn't read ${imageName}. Try again, or paste the text.`,
    'no-text': `No text found in ${imageName}. Remove it, or use a sharper, brighter picture.`,
    'no-recipe': 'No ingredients found. Include the part with the ingredient list.',
    'text-too-long': "That's too much text for one recipe. Include only the recipe itself.",
  };
  return messages[failure];
}
