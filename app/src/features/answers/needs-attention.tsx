import type { AttentionEntry } from '@local-seo/core/api/answers';
import { useQuery } from '@tanstack/react-query';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Receipt from 'lucide-react-native/icons/receipt';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import { goToPath } from '../../navigation/go';
import { hasCode } from '../../platform/api';
import { useOnline } from '../../platform/online';
import { useSelection } from '../../platform/selection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import type { IconShape } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';
import { api } from './api';

const looks: Record<AttentionEntry['kind'], { icon: IconShape; iconTone: Tone }> = {
  connection: { icon: Unplug, iconTone: 'negative' },
  suspended: { icon: Ban, iconTone: 'negative' },
  reviews: { icon: MessageSquare, iconTone: 'warning' },
  drop: { icon: TrendingDown, iconTone: 'warning' },
  fixes: { icon: Wrench, iconTone: 'warning' },
  order: { icon: Receipt, iconTone: 'accent' },
  unverified: { icon: BadgeAlert, iconTone: 'muted' },
};

/** Takes no room when all is well, and little until it is opened, so the cards stay in view. */
export function NeedsAttention() {
  const { phone } = useLayout();
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  const { data, error, refetch, isFetching } = useQuery(
    api.query('GET /answers/attention', { query: useSelection() }),
  );

  // Silence would read as "all is well".
  if (!data && online && hasCode(error, 'internal')) {
    return (
      <Banner
        tone="warning"
        title="Needs attention did not load"
        action={{ label: 'Try again', busy: isFetching, onPress: refetch }}
      />
    );
  }
  if (!data?.entries.length) return null;

  const { entries } = data;
  const few = phone ? 1 : 3;
  const hasMore = entries.length > few;
  return (
    <Card flush role="region" aria-label="Needs attention">
      <Row wrap gap={0} justify="space-between" style={{ paddingLeft: 16, paddingRight: 4 }}>
        <Text bold heading={2} style={{ paddingVertical: 12 }}>
          Needs attention
        </Text>
        {hasMore && (
          <Button
            variant="quiet"
            label={isOpen ? 'Show fewer' : `Show all ${entries.length}`}
            icon={isOpen ? ChevronUp : ChevronDown}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        )}
      </Row>
      {entries.slice(0, isOpen ? undefined : few).map(({ kind, title, detail, action }) => (
        <ListRow
          key={action.path}
          role="link"
          {...looks[kind]}
          title={title}
          subtitle={detail}
          trailing={
            <Text variant="label" bold tone="accent">
              {action.label}
            </Text>
          }
          onPress={() => goToPath(action.path)}
        />
      ))}
    </Card>
  );
}
