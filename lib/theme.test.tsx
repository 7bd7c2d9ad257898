import { colors, tones } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

test('every ink keeps a contrast of 4.5 on the grounds that it is used on', () => {
  const inks = [colors.ink, colors.muted, colors.navy, colors.crimson, colors.amberInk, colors.green];
  const pairs = [
    ...inks.flatMap((ink) =>
      [colors.page, colors.surface, colors.surfaceTint].map((ground) => [ink, ground]),
    ),
    ...Object.values(tones).map(({ ink, ground }) => [ink, ground]),
    ...[colors.crimson, colors.navy, colors.tabBar].map((ground) => [colors.tabActive, ground]),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
