import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useId, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius, TARGET, typeScale } from './tokens';
import { useAnnouncement } from './use-announcement';

interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Stack gap={4}>
      <Text variant="label" bold>
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text
          id={noteId}
          variant="label"
          tone={error ? 'negative' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function Input({ style, ...rest }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      autoCorrect={rest.autoCapitalize === 'none' ? false : undefined}
      {...rest}
      style={[
        { fontSize: typeScale.body.fontSize, minHeight: TARGET, padding: 12 },
        { borderWidth: 1, borderRadius: radius.control, borderColor: colors.outline },
        { color: colors.text, backgroundColor: colors.surface },
        rest.multiline && { minHeight: 120, textAlignVertical: 'top', ...typeScale.body },
        style,
      ]}
    />
  );
}

export function TextField({ label, hint, error, style, ...rest }: FieldProps & InputProps) {
  const colors = useColors();
  const noteId = useId();
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        accessibilityHint={error ?? hint}
        {...rest}
        style={[!!error && { borderColor: colors.negative }, style]}
      />
    </Field>
  );
}

interface SearchProps extends InputProps {
  /** Also the placeholder: "Search locations". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, style, ...rest }: SearchProps) {
  return (
    <View style={{ justifyContent: 'center' }}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        {...rest}
        style={[{ paddingLeft: 40, paddingRight: TARGET }, style]}
      />
      <View style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>
        <Icon icon={Search} size={18} />
      </View>
      {rest.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          onPress={() => rest.onChangeText('')}
          style={{ position: 'absolute', right: 0 }}
        />
      )}
    </View>
  );
}
