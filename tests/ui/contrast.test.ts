import { COLORS, type ColorName } from '../../theme/colors';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_COLORS = ['heading', 'body', 'secondary', 'accent', 'sun', 'live', 'destructive'];
const PAIRS = [
  ...['page', 'card', 'selected'].flatMap((fill) => TEXT_COLORS.map((text) => [text, fill])),
  ...[0, 1, 2, 3, 4].map((level) => [`onLevel${level}`, `level${level}`]),
  ['warning', 'warningFill'],
  ['level1', 'heading'],
] as [ColorName, ColorName][];

it.each(['light', 'dark'] as const)('keeps %s text at a contrast of 4.5:1', (scheme) => {
  const lowContrastPairs = PAIRS.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(COLORS[scheme][name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(lowContrastPairs).toEqual([]);
});
