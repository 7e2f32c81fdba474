import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { createSignal } from './signal';
import { Row, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { overlayShadow, radius } from './tokens';
import { Overlay } from './overlay';

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete group". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asked = createSignal<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Resolves with false when the user declines or dismisses it. */
export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    asked.get()?.answer(false);
    asked.set({
      ...question,
      answer(yes) {
        asked.set(null);
        resolve(yes);
      },
    });
  });

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

export function ConfirmHost() {
  const question = asked.useValue();
  const colors = useColors();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Overlay label={title} onDismiss={() => answer(false)} place="center">
      <View
        style={[
          { width: '100%', maxWidth: 440, maxHeight: '100%', borderRadius: radius.card },
          {
            borderWidth: 1,
            borderColor: colors.divider,
            backgroundColor: colors.surface,
            boxShadow: overlayShadow,
          },
        ]}
      >
        <ScrollView>
          <Stack style={{ padding: 24 }}>
            <Text variant="section" heading={2}>
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
            <Row wrap justify="flex-end" style={{ marginTop: 12 }}>
              <Button label={cancelLabel} onPress={() => answer(false)} />
              <Button
                label={confirmLabel}
                variant={danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
            </Row>
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}
