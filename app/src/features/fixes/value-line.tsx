import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** A labelled value of a page, which may be missing. */
export function ValueLine({ label, value }: { label: string; value: string | null }) {
  return (
    <Stack gap={4}>
      <Text variant="label" bold>
        {label}
      </Text>
      <Text selectable tone={value === null ? 'muted' : 'text'}>
        {value ?? 'Missing'}
      </Text>
    </Stack>
  );
}
