import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { queryClient } from '../platform/query-cache';
import { Heading } from './heading';
import { Row, Stack } from './stack';
import { useColors, useLayout } from './theme';

interface Props {
  /** A tab's name, or the name of the thing shown. A detail screen's kind is in the header. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** For forms and prose: 720 wide at most, instead of 1200. */
  narrow?: boolean;
  /** False when a child scrolls by itself, such as a `VirtualList`. */
  scroll?: boolean;
  /** Pull to refresh. By default it refetches what is on screen. */
  onRefresh?: () => Promise<unknown>;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const refetchVisible = () => queryClient.refetchQueries({ type: 'active' });

/** The page of every screen. The navigator adds the header, safe areas and room for the keyboard. */
export function Screen(props: Props) {
  const { title, subtitle, actions, narrow, scroll = true, footer, children } = props;
  const colors = useColors();
  const { gutter } = useLayout();
  const [refreshing, setRefreshing] = useState(false);
  const column = {
    width: '100%',
    maxWidth: (narrow ? 720 : 1200) + 2 * gutter,
    alignSelf: 'center',
  } as const;

  function refresh() {
    setRefreshing(true);
    const done = () => setRefreshing(false);
    (props.onRefresh ?? refetchVisible)().then(done, done);
  }

  const page = (
    <Stack gap={16} grow={!scroll} style={[column, { padding: gutter }]}>
      {(!!title || !!subtitle || !!actions) && (
        <Row wrap gap={12} align="flex-start" justify="space-between">
          <Heading level={1} title={title} subtitle={subtitle} />
          {!!actions && (
            <Row wrap style={{ maxWidth: '100%' }}>
              {actions}
            </Row>
          )}
        </Row>
      )}
      {children}
    </Stack>
  );

  return (
    <View style={{ flex: 1 }}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={
            <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
          }
        >
          {page}
        </ScrollView>
      ) : (
        page
      )}
      {!!footer && (
        <View
          style={{
            backgroundColor: colors.surface,
            borderTopWidth: 1,
            borderColor: colors.divider,
          }}
        >
          <Stack gap={8} style={[column, { paddingHorizontal: gutter, paddingVertical: 12 }]}>
            {footer}
          </Stack>
        </View>
      )}
    </View>
  );
}
