import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '../colors';

const MIN_AA_CONTRAST = 4.5;

const COLOR_PAIRS = [
  ...['text', 'muted', 'primary', 'warning', 'danger'].flatMap((foreground) =>
    ['background', 'surface'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onLead', background: 'leadStart' },
  { foreground: 'onLead', background: 'leadEnd' },
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors: string[]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { scheme: 'light', colors: LIGHT_COLORS },
  { scheme: 'dark', colors: DARK_COLORS },
])('$scheme colours', ({ colors }) => {
  it.each(COLOR_PAIRS)('meet AA for $foreground on $background', ({ foreground, background }) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_AA_CONTRAST,
    );
  });
});
