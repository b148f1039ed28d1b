import { scanLine, type LineScan } from '@domain/conversion/detection/detect-conflicts';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { createScanContext, isDescriptor } from '@domain/guide/scan-context';
import { tokenizeText } from '@domain/guide/tokenize';

/** Uses the bundled guide, so that a guide update never changes how a text is imported. */
export function scanText(text: string): LineScan {
  return scanLine({ raw: text, qty: null, unit: null }, getBundledGuideIndex());
}

/** True for "shrimp stock" and "chopped peanuts, to finish", but not for "thanks honey". */
export function isFoodName(text: string): boolean {
  const { matches, isRecognized } = scanText(text);
  if (!matches[0] || !isRecognized) return false;
  const leadingTokens = tokenizeText(text.slice(0, matches[0].start));
  const context = createScanContext(leadingTokens, getBundledGuideIndex());
  return leadingTokens.every((_, tokenIndex) => isDescriptor(context, tokenIndex));
}
