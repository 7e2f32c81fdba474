import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  label: string;
  onDismiss: () => void;
  /** `free` leaves the page undimmed, and the placing to the child. */
  place: 'center' | 'bottom' | 'free';
  children: ReactNode;
}

/** A modal layer, dismissed by a tap beside it, Escape, Android's Back or VoiceOver's scrub. */
export function Overlay({ label, onDismiss, place, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, place !== 'free' && { backgroundColor: '#0E111699' }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.layer}
        onAccessibilityEscape={onDismiss}
      >
        <View style={[styles.layer, styles[place], place !== 'free' && { paddingTop: top + 24 }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  bottom: { justifyContent: 'flex-end' },
  free: {},
});
