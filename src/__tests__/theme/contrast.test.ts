import { palettes } from '@/theme/tokens';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const GROUNDS = {
  text: ['page', 'card', 'raised', 'accentTint', 'dangerTint'],
  textMuted: ['page', 'card', 'raised'],
  accent: ['card', 'accentTint'],
  onAccent: ['accent'],
  danger: ['card', 'dangerTint'],
  warning: ['card', 'warningTint'],
};

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5 or more',
  (_, colors) => {
    const weak = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
      grounds
        .filter(ground => {
          const ratio = luminance(colors[ink]) / luminance(colors[ground]);
          return Math.max(ratio, 1 / ratio) < 4.5;
        })
        .map(ground => `${ink} on ${ground}`),
    );
    expect(weak).toEqual([]);
  },
);
