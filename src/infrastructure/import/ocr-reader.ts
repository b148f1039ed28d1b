import type { RecognitionResult, TextLine } from 'expo-mlkit-ocr';

import type { OcrReader } from '@application/services/import-services';
import type { OcrLine } from '@domain/import/ocr/ocr-page';
import { createFailure, createSuccess } from '@domain/result';

interface OcrLibrary {
  recognizeText: (uri: string) => Promise<RecognitionResult>;
}

const ORIGIN_BOX = { x: 0, y: 0, width: 1, height: 1 };

/**
 * Both engines report pixels from the top left corner. Android reports an empty box for a line
 * that it could not locate; that line is placed under the previous one, so that its text is kept.
 */
function convertLines(textLines: TextLine[]): OcrLine[] {
  const lines: OcrLine[] = [];
  for (const { text, boundingBox } of textLines) {
    const previous = lines.at(-1) ?? ORIGIN_BOX;
    const fallbackBox = { ...previous, y: previous.y + previous.height };
    lines.push({ ...fallbackBox, ...boundingBox, text });
  }
  return lines;
}

/** Uses Vision on iOS and ML Kit's bundled model on Android. */
export function createOcrReader(loadLibrary: () => Promise<OcrLibrary>): OcrReader {
  return {
    async recognizeLines(tileUri) {
      try {
        const { recognizeText } = await loadLibrary();
        const { blocks } = await recognizeText(tileUri);
        return createSuccess(convertLines(blocks.flatMap((block) => block.lines)));
      } catch {
        return createFailure('recognition-failed');
      }
    },
  };
}
