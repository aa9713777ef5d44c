import { MAP_PALETTES } from './map-palettes.ts';
import { PALETTES, TONES } from './palettes.ts';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'warning', 'accent'].flatMap((content) =>
    ['background', 'surface', 'inset'].map((fill) => ({ content, fill })),
  ),
  ...Object.values(TONES),
  { content: 'onPrimary', fill: 'primary' },
  { content: 'onDanger', fill: 'danger' },
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const [darker, lighter] = colors.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  it('gives every text colour enough contrast on its backgrounds', () => {
    const palette = PALETTES[scheme];

    const weakPairs = TEXT_PAIRS.filter(
      ({ content, fill }) => computeContrast(palette[content], palette[fill]) < MIN_TEXT_CONTRAST,
    );

    expect(weakPairs).toEqual([]);
  });

  it('gives map labels enough contrast on their halo', () => {
    const { label, land } = MAP_PALETTES[scheme];

    expect(computeContrast(label, land)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
