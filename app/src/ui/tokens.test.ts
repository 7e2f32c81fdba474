import { palettes } from './tokens';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// As WCAG 2 defines them.
function luminance(hex) {
  const [r, g, b] = channels(hex).map((c) =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  const worst = (color) =>
    Math.min(
      ...[colors.canvas, colors.surface, colors.selected].map((ground) => contrast(color, ground)),
    );

  it.each(['text', 'muted', 'accent', 'maps', 'positive', 'negative', 'warning'])(
    'keeps %s readable on every ground',
    (tone) => expect(worst(colors[tone])).toBeGreaterThanOrEqual(4.5),
  );

  it('keeps text readable on the accent, and controls visible', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
    expect(worst(colors.outline)).toBeGreaterThanOrEqual(3);
  });
});
