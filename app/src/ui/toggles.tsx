import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOnline } from '../platform/online';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  description?: string | null;
  value: Value;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** It saves at once, so it is disabled offline. */
  write?: boolean;
  /** Padded like a list row, for a flush card. */
  inset?: boolean;
  /** Only the control shows; the label is for screen readers. */
  hideLabel?: boolean;
  trailing?: ReactNode;
}

function Toggle(
  props: Props<boolean | 'mixed'> & { role: 'switch' | 'checkbox'; leading?: ReactNode },
) {
  const { label, description, value, onChange, hideLabel } = props;
  const online = useOnline();
  const disabled = props.disabled || (props.write && !online);
  return (
    <Touchable
      role={props.role}
      aria-checked={value}
      aria-label={hideLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
        props.inset
          ? { paddingHorizontal: 16, paddingVertical: 12 }
          : { borderRadius: radius.control },
      ]}
    >
      {props.leading}
      {!hideLabel && (
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text>{label}</Text>
          {!!description && (
            <Text variant="label" tone="muted">
              {description}
            </Text>
          )}
        </Stack>
      )}
      {props.trailing}
    </Touchable>
  );
}

export function Switch(props: Omit<Props<boolean>, 'trailing'>) {
  const colors = useColors();
  const track = (
    <View
      style={[
        { width: 44, padding: 3, borderRadius: radius.pill },
        props.value
          ? { alignItems: 'flex-end', backgroundColor: colors.accent }
          : { backgroundColor: colors.outline },
      ]}
    >
      <View style={{ width: 20, height: 20, borderRadius: 10, backgroundColor: colors.surface }} />
    </View>
  );
  return <Toggle {...props} role="switch" trailing={track} />;
}

export function Checkbox(props: Props<boolean | 'mixed'>) {
  const colors = useColors();
  const box = (
    <View
      style={[
        { width: 20, height: 20, borderRadius: 4, borderWidth: 2, borderColor: colors.outline },
        props.value && { borderColor: colors.accent, backgroundColor: colors.accent },
      ]}
    >
      {props.value && (
        <Icon icon={props.value === 'mixed' ? Minus : Check} tone="onAccent" size={16} />
      )}
    </View>
  );
  return <Toggle {...props} role="checkbox" leading={box} />;
}
