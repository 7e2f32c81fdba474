import type { Review } from '@local-seo/core/api/reviews';

import { formatRelative } from '../../platform/format';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/stack';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useDeviceDraft } from './device-drafts';
import { authorOf, standingOf } from './wording';

interface Props {
  review: Review;
  isOpen: boolean;
  showsLocation: boolean;
  onPress: () => void;
}

export function ReviewRow({ review, isOpen, showsLocation, onPress }: Props) {
  const colors = useColors();
  const standing = standingOf(review, useDeviceDraft(review.id));
  const { rating, text, assignee, reply } = review;
  return (
    <Touchable
      onPress={onPress}
      aria-current={isOpen || undefined}
      style={[
        { padding: 12, gap: 4, marginBottom: 8, borderWidth: 1, borderRadius: radius.card },
        isOpen
          ? { borderColor: colors.accent, backgroundColor: colors.selected }
          : { borderColor: colors.divider, backgroundColor: colors.surface },
      ]}
    >
      <Row wrap justify="space-between">
        <Row style={{ flexShrink: 1 }}>
          {rating !== null && <Stars rating={rating} size={14} />}
          <Text variant="label" bold numberOfLines={1}>
            {authorOf(review)}
          </Text>
        </Row>
        <Text variant="caption" tone="muted">
          {formatRelative(review.createdAt)}
        </Text>
      </Row>
      <Text variant="label" tone={text ? 'text' : 'muted'} numberOfLines={2}>
        {text?.replace(/\s+/g, ' ') ?? 'Left a rating without text'}
      </Text>
      <Row wrap justify="space-between">
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
          {[
            showsLocation && review.business.name,
            assignee && !reply && `Assigned to ${assignee.name}`,
          ].map(
            (line, index) =>
              !!line && (
                <Text key={index} variant="caption" tone="muted" numberOfLines={1}>
                  {line}
                </Text>
              ),
          )}
        </Stack>
        <Badge {...standing} />
      </Row>
    </Touchable>
  );
}
