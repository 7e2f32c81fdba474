import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { useOnline } from '../platform/online';
import { IconButton } from './button';
import { Chip, type ChoiceProps } from './choices';
import { Field } from './field';
import { Icon, type IconShape } from './icon';
import { ListRow } from './list-row';
import { Sheet, usePopover } from './sheet';
import { useColors } from './theme';

interface SelectProps<T> extends ChoiceProps<T> {
  /** As a chip in a row of filters, lit unless its first option is chosen. */
  filter?: boolean;
  /** A filter that narrows nothing, and so is never lit. */
  neutral?: boolean;
  error?: string;
}

export function Select<T>({
  label,
  options,
  value,
  onChange,
  disabled,
  filter,
  neutral,
  error,
}: SelectProps<T>) {
  const popover = usePopover();
  const colors = useColors();
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose…';
  const trigger = (
    <Chip
      {...popover.trigger}
      label={shown}
      aria-label={`${label}: ${shown}`}
      selected={filter && !neutral && value !== options[0]?.value}
      trailingIcon={ChevronDown}
      disabled={disabled}
      style={!filter && { borderColor: error ? colors.negative : colors.outline }}
    />
  );
  return (
    <>
      {filter ? (
        trigger
      ) : (
        <Field label={label} error={error}>
          {trigger}
        </Field>
      )}
      <Sheet {...popover.sheet} title={label} flush>
        <View role="radiogroup" aria-label={label}>
          {options.map((option, index) => (
            <ListRow
              key={index}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon icon={Check} tone="accent" />}
              onPress={() => {
                popover.sheet.onClose();
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

interface MenuItem {
  label: string;
  icon?: IconShape;
  onPress: () => unknown;
  /** It needs the server, so it is disabled offline. */
  write?: boolean;
  danger?: boolean;
}

/** A "more" button and its actions. `label` names it: "Actions for Main Street". */
export function Menu({ label, items }: { label: string; items: (MenuItem | false)[] }) {
  const popover = usePopover();
  const online = useOnline();
  return (
    <>
      <IconButton {...popover.trigger} label={label} icon={EllipsisVertical} />
      <Sheet {...popover.sheet} title={label} flush>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                iconTone={item.danger ? 'negative' : 'muted'}
                trailing={null}
                disabled={item.write && !online}
                onPress={() => {
                  popover.sheet.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </Sheet>
    </>
  );
}
