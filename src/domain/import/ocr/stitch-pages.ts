import { getCenterY, isSameRow, sortTopToBottom } from './line-geometry';
import type { OcrLine, OcrPage } from './ocr-page';

/** A line that both images show, and how far the second image is scrolled according to it. */
interface Anchor {
  line: OcrLine;
  offsetY: number;
}

interface Overlap {
  offsetY: number;
  /** In the first image. It is mid-overlap, because each image garbles the line that its edge cuts. */
  seamY: number;
}

const MIN_ANCHOR_LENGTH = 6;
const MAX_CUT_HEIGHT_RATIO = 0.6;

/** Joins consecutive images that overlap into one tall page, and returns the lines of each page. */
export function stitchPages(pages: readonly OcrPage[]): OcrLine[][] {
  const stitchedPages: OcrLine[][] = [];
  let originY = 0;
  for (const [pageIndex, { lines }] of pages.entries()) {
    const overlap = findOverlap(pages[pageIndex - 1]?.lines ?? [], lines);
    if (!overlap) {
      originY = 0;
      stitchedPages.push(lines);
      continue;
    }
    const seamY = originY + overlap.seamY;
    originY += overlap.offsetY;
    const lowerLines = lines.map((line) => ({ ...line, y: line.y + originY }));
    stitchedPages.push(joinAtSeam(stitchedPages.pop() ?? [], lowerLines, seamY));
  }
  return stitchedPages;
}

function findOverlap(
  allUpperLines: readonly OcrLine[],
  allLowerLines: readonly OcrLine[],
): Overlap | null {
  const isDistinctive = (line: OcrLine): boolean => line.text.length >= MIN_ANCHOR_LENGTH;
  const upperLines = sortTopToBottom(allUpperLines.filter(isDistinctive));
  const lowerLines = sortTopToBottom(allLowerLines.filter(isDistinctive));
  const anchors = findAnchors(upperLines, lowerLines);
  const middleAnchor = anchors[Math.floor(anchors.length / 2)];
  if (!middleAnchor) return null;

  // Two groups may list the same food. In a true overlap, most of the lines agree.
  const overlapTopY = (lowerLines[0]?.y ?? 0) + middleAnchor.offsetY;
  const conflictCount = upperLines.filter(
    (line) =>
      getCenterY(line) > overlapTopY &&
      isMissingFrom(allLowerLines, { ...line, y: line.y - middleAnchor.offsetY }),
  ).length;
  return anchors.length > conflictCount
    ? { offsetY: middleAnchor.offsetY, seamY: middleAnchor.line.y }
    : null;
}

/** Returns the longest run of repeated lines that agree on the scroll distance. */
function findAnchors(upperLines: readonly OcrLine[], lowerLines: readonly OcrLine[]): Anchor[] {
  // Reversed, so that the topmost of equal lines wins.
  const lowerLinesByText = new Map([...lowerLines].reverse().map((line) => [line.text, line]));
  const runs: Anchor[][] = [];
  for (const line of upperLines) {
    const lowerLine = lowerLinesByText.get(line.text);
    if (!lowerLine) continue;
    const anchor = { line, offsetY: getCenterY(line) - getCenterY(lowerLine) };
    const run = runs.at(-1);
    if (run && Math.abs((run.at(-1)?.offsetY ?? 0) - anchor.offsetY) < line.height / 2)
      run.push(anchor);
    else runs.push([anchor]);
  }
  const downwardRuns = runs.filter(
    ([anchor]) => anchor && anchor.offsetY > -anchor.line.height / 2,
  );
  return downwardRuns.sort((left, right) => left.length - right.length).at(-1) ?? [];
}

function joinAtSeam(
  upperLines: readonly OcrLine[],
  lowerLines: readonly OcrLine[],
  seamY: number,
): OcrLine[] {
  return [
    ...upperLines.filter((line) => getCenterY(line) < seamY || isMissingFrom(lowerLines, line)),
    ...lowerLines.filter((line) => getCenterY(line) >= seamY || isMissingFrom(upperLines, line)),
  ];
}

/** A line that an edge cut is misread, so lines are compared by their boxes, not by their text. */
function isMissingFrom(otherLines: readonly OcrLine[], line: OcrLine): boolean {
  return !otherLines.some((other) => {
    const hasSameEnds =
      Math.abs(line.x - other.x) + Math.abs(line.width - other.width) < other.height / 4;
    const isCut = line.height < other.height * MAX_CUT_HEIGHT_RATIO;
    return isSameRow(line, other) && (hasSameEnds || isCut || other.text.includes(line.text));
  });
}
