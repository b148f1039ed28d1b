import { getLines } from '@domain/recipe/recipe-body';

import { findLinks, hasWebScheme, type LinkMatch } from '../link/find-links';
import { normalizeLink } from '../link/normalize-link';
import { parseRecipeText } from '../text/parse-recipe-text';

export interface IncomingShare {
  text: string | null;
  imageUris: string[];
  /** The page as the sharing browser had it, which saves fetching the link again. */
  pageHtml: string | null;
}

export type ShareRoute =
  | { kind: 'link'; url: string; pageHtml: string | null }
  | { kind: 'text'; text: string }
  | { kind: 'images'; imageUris: string[] };

/** A title such as "1 pound meatloaf" reads as one ingredient; a recipe has more. */
const MIN_LINE_COUNT = 2;

/**
 * Chooses the import for a share by its content, because apps label any text with a link as a link.
 * Returns null for an empty share.
 */
export function routeShare({
  text: rawText,
  imageUris,
  pageHtml,
}: IncomingShare): ShareRoute | null {
  const text = rawText?.trim() ?? '';
  if (isWholeRecipe(text)) return { kind: 'text', text };

  const link = findLinks(text).find((candidate) => isCertainLink(candidate, text));
  const url = normalizeLink(link?.text ?? '');
  if (url.isOk) return { kind: 'link', url: url.value, pageHtml };
  if (imageUris.length > 0) return { kind: 'images', imageUris };
  return text ? { kind: 'text', text } : null;
}

function isWholeRecipe(text: string): boolean {
  const recipe = parseRecipeText(text);
  if (!recipe.isOk) return false;
  const { body } = recipe.value;
  const certainLines = getLines(body).filter((line) => body.steps.length > 0 || line.unit !== null);
  return certainLines.length >= MIN_LINE_COUNT;
}

/** In running text a bare host may be two sentences with no space between them: "Stir.Serve". */
function isCertainLink(link: LinkMatch, text: string): boolean {
  if (link.scheme !== null) return hasWebScheme(link);
  return link.text === text || /^www\.|\//i.test(link.text);
}
