import type { Alert } from '@local-seo/core/api/alerts';
import { swingVerdict } from '@local-seo/core/swing';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Receipt from 'lucide-react-native/icons/receipt';
import Store from 'lucide-react-native/icons/store';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { goToPath } from '../../navigation/go';
import { formatRelative } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, tint } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { markRead } from './queries';
import { pathOf } from './target-path';

const icons = { review: MessageSquare, swing: TrendingDown, order: Receipt, profile: Store };

function open({ id, read, target }: Alert) {
  // Offline it stays unread, and still opens.
  if (!read) markRead(id).catch(() => {});
  goToPath(pathOf(target));
}

export function AlertRow({ alert }: { alert: Alert }) {
  const colors = useColors();
  const { kind, title, body, swing, read, createdAt } = alert;
  const tone = !swing ? 'accent' : swing.rise ? 'positive' : 'negative';
  return (
    <Touchable
      onPress={() => open(alert)}
      style={{ flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 16 }}
    >
      <View style={{ padding: 8, borderRadius: radius.pill, backgroundColor: tint(colors[tone]) }}>
        <Icon icon={swing?.rise ? TrendingUp : icons[kind]} tone={tone} size={18} />
      </View>
      <Stack gap={4} grow>
        <Text bold={!read}>{title}</Text>
        {/* A profile alert's text is its before and after, so none of it is cut. */}
        <Text variant="label" tone="muted" numberOfLines={kind === 'profile' ? undefined : 3}>
          {body}
        </Text>
        <Row wrap>
          {swing && (
            <Badge label={swingVerdict(swing.unusual)} tone={swing.unusual ? 'warning' : 'muted'} />
          )}
          <Text variant="caption" tone="muted">
            {formatRelative(createdAt)}
          </Text>
        </Row>
      </Stack>
      {!read && (
        <View
          role="img"
          aria-label="Unread"
          style={{
            width: 8,
            height: 8,
            marginTop: 8,
            borderRadius: 4,
            backgroundColor: colors.accent,
          }}
        />
      )}
    </Touchable>
  );
}
