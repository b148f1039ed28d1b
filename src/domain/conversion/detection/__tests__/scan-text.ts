import { TAGS, type Tag } from '@domain/diet/tags';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';

import { detectConflicts, scanLine } from '../detect-conflicts';

export function scanText(text: string) {
  return scanLine(parseIngredientLine(text), getBundledGuideIndex());
}

export function detectInText(text: string, restrictedTags: readonly Tag[]) {
  return detectConflicts(scanText(text), new Set(restrictedTags));
}

export function getConflictTags(text: string) {
  return detectInText(text, TAGS).conflictTags;
}
