import { Stack } from './stack';
import { Text } from './text';
import { useLayout } from './theme';

interface Props {
  /** 1 for a screen, 2 for a card. */
  level: 1 | 2;
  title?: string;
  subtitle?: string;
}

/** For a wrapping row, whose actions drop below it when room is short: sooner for a long title. */
export function Heading({ level, title, subtitle }: Props) {
  const least = level === 1 && (title?.length ?? 0) > 12 ? 220 : 140;
  const { fontScale } = useLayout();
  return (
    <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: least * fontScale }}>
      {!!title && (
        <Text variant={level === 1 ? 'title' : 'section'} heading={level}>
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text variant="label" tone="muted">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
