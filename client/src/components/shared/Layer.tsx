import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { GestureRoot } from '@/device/GestureRoot';
import { FeedbackLayer } from './FeedbackLayer';

interface LayerProps {
  label: string;
  /** Called on Escape, on Android's Back, and on a press outside. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
}

/** The shell under every sheet, popover and full-screen view: focus, keyboard and feedback. */
export function Layer({
  label,
  onClose,
  style,
  children,
}: PropsWithChildren<LayerProps>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          {children}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </KeyboardAvoidingView>
        <FeedbackLayer />
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});
