import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { confirmDiscard, ConfirmHost } from './confirm';
import { Overlay } from './overlay';
import { createSignal } from './signal';
import { Divider, Row, Stack } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { ToastHost } from './toast';
import { overlayShadow, radius } from './tokens';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** From `usePopover`: on a wide screen it then hangs from its button. */
  anchor?: LayoutRectangle;
  width?: number;
  /** No padding, for rows. */
  flush?: boolean;
  /** False gives a tall frame to a child that scrolls by itself. */
  scroll?: boolean;
  /** That frame's height, where there is room. */
  height?: number;
  /** Asks before closing. */
  dirty?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

const openSheets = createSignal<string[]>([]);

/** Questions and toasts appear in the topmost layer, since iOS shows nothing above a modal. */
export function Notices({ layer }: { layer?: string }) {
  if (openSheets.useValue().at(-1) !== layer) return null;
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}

/** A bottom sheet on a phone; a dialog or popover on a wider screen. */
export const Sheet = (props: Props) => (props.open ? <OpenSheet {...props} /> : null);

function OpenSheet({
  onClose,
  title,
  anchor,
  width,
  flush,
  scroll = true,
  height = 640,
  dirty,
  footer,
  children,
}: Props) {
  const colors = useColors();
  const { phone } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layer = useId();
  useEffect(() => {
    openSheets.set([...openSheets.get(), layer]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== layer));
  }, [layer]);

  const close = () => (dirty ? void confirmDiscard().then((yes) => yes && onClose()) : onClose());
  const popover = !phone && anchor;
  const frame: ViewStyle = phone
    ? {
        maxHeight: '100%',
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        paddingBottom: insets.bottom,
      }
    : popover
      ? besideAnchor(popover, width ?? 300, window)
      : { width: width ?? 520, maxWidth: '100%', maxHeight: '100%' };
  const padding = flush ? 0 : 16;

  return (
    <Overlay label={title} onDismiss={close} place={phone ? 'bottom' : popover ? 'free' : 'center'}>
      <View
        style={[
          {
            borderRadius: radius.card,
            borderWidth: 1,
            overflow: 'hidden',
            boxShadow: overlayShadow,
          },
          { borderColor: colors.divider, backgroundColor: colors.surface },
          !scroll && { height },
          frame,
        ]}
      >
        {!popover && (
          <Row justify="space-between" style={{ padding: 4, paddingLeft: 16 }}>
            <Text variant="section" heading={2} numberOfLines={2}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={close} />
          </Row>
        )}
        {!popover && <Divider />}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={flush ? undefined : 0}>
            <Stack gap={padding} style={{ padding }}>
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <Stack grow gap={padding} style={{ padding }}>
            {children}
          </Stack>
        )}
        {!!footer && (
          <Row
            wrap
            justify="flex-end"
            style={{ padding: 12, borderTopWidth: 1, borderColor: colors.divider }}
          >
            {footer}
          </Row>
        )}
      </View>
      <Notices layer={layer} />
    </Overlay>
  );
}

function besideAnchor(
  anchor: LayoutRectangle,
  width: number,
  window: { width: number; height: number },
): ViewStyle {
  const margin = 16;
  const below = window.height - anchor.y - anchor.height;
  const fits = anchor.x + width + margin <= window.width;
  return {
    position: 'absolute',
    width,
    left: fits ? anchor.x : Math.max(margin, anchor.x + anchor.width - width),
    ...(below >= anchor.y
      ? { top: anchor.y + anchor.height + 4, maxHeight: below - margin }
      : { bottom: window.height - anchor.y + 4, maxHeight: anchor.y - margin }),
  };
}

/** Spread `trigger` on a button and `sheet` on its `Sheet`. */
export function usePopover() {
  const ref = useRef<View>(null);
  const { phone } = useLayout();
  const [state, setState] = useState<{ open: boolean; anchor?: LayoutRectangle }>({ open: false });
  function onPress() {
    if (phone || !ref.current) return setState({ open: true });
    ref.current.measureInWindow((x, y, width, height) =>
      setState({ open: true, anchor: { x, y, width, height } }),
    );
  }
  return {
    trigger: { ref, onPress, 'aria-expanded': state.open },
    sheet: { ...state, onClose: () => setState({ open: false }) },
  };
}
