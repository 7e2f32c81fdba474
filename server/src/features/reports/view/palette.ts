export const palette = {
  text: '#151A23',
  muted: '#566070',
  faint: '#A2ACBB',
  divider: '#E2E5EA',
  canvas: '#F6F7F9',
  white: '#FFFFFF',
};

export const changeColor = (direction: number) =>
  direction > 0 ? '#0F7040' : direction < 0 ? '#BE2630' : palette.muted;

const channelsOf = (color: string) => [...Buffer.from(color.slice(1), 'hex')];

/** As WCAG defines it. */
function contrastWithWhite(color: string) {
  const [red, green, blue] = channelsOf(color).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 1.05 / (0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05);
}

/** A brand's colour, darkened until lines and text in it can be read on white. */
function inkOf(color: string): string {
  if (contrastWithWhite(color) >= 4.5) return color;
  const darker = channelsOf(color).map((channel) => Math.floor(channel * 0.94));
  return inkOf(`#${Buffer.from(darker).toString('hex')}`);
}

export const brandColors = (color: string) => ({
  fill: color,
  onFill: contrastWithWhite(color) >= 4.5 ? palette.white : '#000000',
  ink: inkOf(color),
});
