import { Children } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { useColors } from './theme';
import type { Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = 12, align, justify, grow, wrap, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1, minWidth: 0 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Row({ gap = 8, align = 'center', style, ...rest }: Props) {
  return <Stack {...rest} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

/** Equal cells, `columns` to a row. */
export function Grid({ columns, gap = 12, children }: Props & { columns: number }) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={{ width: `${100 / columns}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().divider }} />;
