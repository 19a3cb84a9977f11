import { type ColorName, DARK_COLORS, LIGHT_COLORS, type Tone } from './tokens';

const TEXT_RATIO = 4.5;
const GRAPHIC_RATIO = 3;

const TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'info', 'neutral'];
const TINTS = TONES.map(tone => `${tone}Tint` as const);

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(['text', 'secondaryText'], ['background', 'card', 'raised', ...TINTS]),
  ...combineColors(TONES, ['background', 'card']),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ...combineColors(['onFill'], ['primaryFill', 'headerChip', 'dangerFill', 'successFill']),
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ...combineColors(['inputBorder', 'primaryFill'], ['background', 'card']),
  // A meter's bar on its track.
  ...combineColors(TONES, ['neutralTint']),
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(TEXT_RATIO);
  });

  it.each(GRAPHIC_PAIRS)('has AA contrast for a %s shape on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(GRAPHIC_RATIO);
  });
});
