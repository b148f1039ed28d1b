import type { OcrLine } from '@domain/import/ocr/ocr-page';

export const SAMPLE_IMAGE_SIZE = { width: 900, height: 1300 };

const TEXT_X = 150;
const FIRST_LINE_Y = 310;
const LINE_SPACING = 76;
const FONT_SIZE = 38;
const TITLE_FONT_SIZE = 58;

/** The front and back of a recipe card. */
const CARD_SIDES = [
  [
    'Sunday pancakes',
    'Serves 4',
    '1½ cups all-purpose flour',
    '2 tbsp sugar',
    '2 tsp baking powder',
    '2 eggs',
    '1 cup milk',
    '3 tbsp butter, melted',
    '1 pinch salt',
  ],
  [
    'Directions',
    '1. Whisk the dry ingredients.',
    '2. Beat in the eggs and milk.',
    '3. Stir in the butter.',
    '4. Rest for 10 minutes.',
    '5. Fry for 2 minutes a side.',
  ],
];

const linesByUri = new Map<string, OcrLine[]>();

function layOutLine(text: string, lineIndex: number): OcrLine {
  const height = lineIndex === 0 ? TITLE_FONT_SIZE : FONT_SIZE;
  const y = FIRST_LINE_Y + lineIndex * LINE_SPACING + FONT_SIZE - height;
  return { text, x: TEXT_X, y, width: (text.length * height) / 2, height };
}

function drawLine({ text, x, y, height }: OcrLine, lineIndex: number): string {
  const ruleColor = lineIndex === 0 ? '#D9776B' : '#C5D6E3';
  return `<path d="M110 ${y + height + 16}h680" stroke="${ruleColor}" stroke-width="3"/>
    <text x="${x}" y="${y + height}" font-size="${height}">${text}</text>`;
}

function drawCard(lines: OcrLine[]): string {
  const { width, height } = SAMPLE_IMAGE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <rect width="100%" height="100%" fill="#A9805A"/>
    <path d="M170 0v${height}M470 0v${height}M760 0v${height}" stroke="#946D49" stroke-width="6"/>
    <g transform="rotate(-1.5 450 650)" font-family="Georgia, serif" font-style="italic" fill="#2B3550">
      <rect x="120" y="254" width="680" height="820" rx="14" fill="#00000033"/>
      <rect x="110" y="240" width="680" height="820" rx="14" fill="#FFFBF0"/>
      ${lines.map(drawLine).join('')}
    </g>
  </svg>`;
}

/** Draws one side of the sample card and returns a new URI for it. */
export function createSampleImage(sideIndex: number): string {
  const lines = (CARD_SIDES[sideIndex % CARD_SIDES.length] ?? []).map(layOutLine);
  const uri = URL.createObjectURL(new Blob([drawCard(lines)], { type: 'image/svg+xml' }));
  linesByUri.set(uri, lines);
  return uri;
}

/** Returns the drawn lines with a misreading that real recognizers make. */
export function getSampleLines(uri: string): OcrLine[] {
  const lines = linesByUri.get(uri) ?? [];
  return lines.map((line) => ({ ...line, text: line.text.replace('1½', '11/2') }));
}
