import { PixelRatio, Text as NativeText, type TextProps } from 'react-native';

import { useColors } from './theme';
import { typeScale, type Tone } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone | 'onAccent';
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'text', bold, align, heading, ...rest }: Props) {
  const color = useColors()[tone];
  const { numberOfLines: lines } = rest;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      // Larger text gets more lines, so that as much of it can be read.
      numberOfLines={lines && lines > 1 ? Math.ceil(lines * PixelRatio.getFontScale()) : lines}
      style={[
        typeScale[variant],
        { color, textAlign: align, fontVariant: ['tabular-nums'], flexShrink: 1 },
        bold && { fontWeight: '600' },
        rest.style,
      ]}
    />
  );
}
