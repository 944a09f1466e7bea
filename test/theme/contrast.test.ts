import {DARK_COLORS, LIGHT_COLORS, type ColorName} from '../../src/theme';

const TONES = ['brand', 'neutral', 'success', 'warning', 'danger', 'info'] as const;

const TEXT_AND_FILL_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TONES.map(tone => [tone, `${tone}Fill`] as const),
  ...TONES.map(tone => [tone, 'surface'] as const),
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['onSolid', 'brand'],
  ['onSolid', 'danger'],
  ['onHeaderSecondary', 'header'],
];

/** Relative luminance, as WCAG 2.2 defines it. */
function computeLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function computeContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  {scheme: 'light', colors: LIGHT_COLORS},
  {scheme: 'dark', colors: DARK_COLORS},
])('the $scheme colour scheme', ({colors}) => {
  test.each(TEXT_AND_FILL_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, fill) => {
    expect(computeContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
