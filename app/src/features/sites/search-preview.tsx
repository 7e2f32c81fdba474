import { cutToSnippet } from '@local-seo/core/audit-snippet';
import { siteLabel } from '@local-seo/core/sites';

import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { pathOf } from './wording';

interface Props {
  url: string;
  title: string | null;
  description: string | null;
}

/** A search result, cut where Google would cut it on a computer. */
export function SearchPreview({ url, title, description }: Props) {
  const colors = useColors();
  const crumbs = [siteLabel(url), ...pathOf(url).split('/').filter(Boolean)];
  return (
    <Stack
      gap={4}
      role="group"
      aria-label="Search result preview"
      style={{ padding: 12, borderRadius: radius.control, backgroundColor: colors.canvas }}
    >
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {crumbs.join(' › ')}
      </Text>
      <Text variant="section" tone={title ? 'accent' : 'muted'} style={{ fontWeight: '400' }}>
        {title ? cutToSnippet(title, 'title') : 'No title: Google makes one up'}
      </Text>
      <Text variant="label" tone={description ? 'text' : 'muted'}>
        {description
          ? cutToSnippet(description, 'description')
          : 'No description: Google picks some text from the page.'}
      </Text>
    </Stack>
  );
}
