const light = {
  canvas: '#F6F7F9',
  surface: '#FFFFFF',
  selected: '#EAF0FE',
  divider: '#E2E5EA',
  outline: '#7A8494',
  text: '#151A23',
  muted: '#566070',
  accent: '#2453D6',
  onAccent: '#FFFFFF',
  maps: '#A84B0A',
  positive: '#0F7040',
  negative: '#BE2630',
  warning: '#8A5600',
};

export type Colors = typeof light;

const dark: Colors = {
  canvas: '#0E1116',
  surface: '#171B22',
  selected: '#1D2842',
  divider: '#2A303B',
  outline: '#737E90',
  text: '#EDF0F5',
  muted: '#A2ACBB',
  accent: '#8AABFF',
  onAccent: '#0E1116',
  maps: '#F59E5B',
  positive: '#55CF92',
  negative: '#FF8F8F',
  warning: '#EDB95A',
};

export const palettes = { light, dark };

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'maps' | 'positive' | 'negative' | 'warning';

/** An 8% wash, behind text of the same colour or under a chart's line. */
export const tint = (color: string) => `${color}14`;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  metric: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  score: { fontSize: 44, lineHeight: 48, fontWeight: '600' },
} as const;

export type Space = 0 | 4 | 8 | 12 | 16 | 24 | 32 | 48;

export const radius = { card: 12, control: 8, pill: 999 };

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

export const overlayShadow = '0 8px 32px rgba(0, 0, 0, 0.24)';
