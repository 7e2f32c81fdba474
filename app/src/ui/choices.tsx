import { Icon, type IconShape } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  /** A second line, where there is room for one. */
  description?: string;
  /** What a segmented control shows on a phone. */
  short?: string;
}

export interface ChoiceProps<T> {
  /** Names the choice. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** One of two to four short options, all in view. */
export function Segmented<T>({ label, options, value, onChange, disabled }: ChoiceProps<T>) {
  const colors = useColors();
  const { phone } = useLayout();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap
      gap={0}
      align="stretch"
      style={[
        { borderWidth: 1, borderRadius: radius.control, overflow: 'hidden', maxWidth: '100%' },
        { borderColor: colors.divider, backgroundColor: colors.surface },
      ]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
              checked && { backgroundColor: colors.selected },
            ]}
          >
            <Text variant="label" align="center" bold={checked} tone={checked ? 'accent' : 'muted'}>
              {(phone && option.short) || option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconShape;
  trailingIcon?: IconShape;
}

/** A filter that is on or off, or that opens a picker. */
export function Chip({ label, selected, icon, trailingIcon, style, ...rest }: ChipProps) {
  const colors = useColors();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      aria-pressed={trailingIcon ? undefined : selected}
      accessibilityState={{ selected }}
      {...rest}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          paddingHorizontal: 12,
          maxWidth: '100%',
        },
        { borderWidth: 1, borderRadius: radius.control },
        selected
          ? { borderColor: colors.accent, backgroundColor: colors.selected }
          : { borderColor: colors.divider, backgroundColor: colors.surface },
        style,
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text
        variant="label"
        bold={selected}
        tone={selected ? 'accent' : 'text'}
        numberOfLines={1}
        style={{ flexGrow: 1 }}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}
