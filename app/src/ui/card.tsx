import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Heading } from './heading';
import { Divider, Row } from './stack';
import { useColors } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

interface Props extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** For rows and tables: children run from edge to edge, with a hairline between them. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ title, subtitle, action, flush, onPress, style, children, ...rest }: Props) {
  const colors = useColors();
  const look = [
    { backgroundColor: colors.surface, borderColor: colors.divider },
    { borderWidth: 1, borderRadius: radius.card },
    flush ? ({ overflow: 'hidden' } as const) : { padding: 16, gap: 12 },
    style,
  ];
  const header = title && (
    <Row wrap gap={12} justify="space-between" style={flush && { padding: 16 }}>
      <Heading level={2} title={title} subtitle={subtitle} />
      {action && <View style={{ marginVertical: -4, maxWidth: '100%' }}>{action}</View>}
    </Row>
  );
  const body = flush
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {(index > 0 || !!title) && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...rest} {...(onPress && { onPress })} style={look}>
      {header || null}
      {body}
    </Frame>
  );
}
