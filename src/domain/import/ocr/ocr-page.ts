/** One recognized line of text and its box, in pixels from the image's top left corner. */
export interface OcrLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One image or tile. `lines` may be in any order. */
export interface OcrPage {
  width: number;
  height: number;
  lines: OcrLine[];
}
