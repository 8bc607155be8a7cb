import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/constants/theme';

export interface Pad {
  clear(): void;
  /** The strokes as a PNG data address, or null if there are none. */
  read(): Promise<string | null>;
}

export interface PadProps {
  ref: Ref<Pad>;
  label: string;
  onStroke(): void;
}

const bareCanvas = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

/** From the first stroke the canvas keeps its size and is scaled, so that no turn crops it. */
export function SignaturePad({ ref, label, onStroke }: PadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const answer = useRef<(image: string | null) => void>(null);
  const [room, setRoom] = useState<LayoutRectangle | null>(null);
  const [signedIn, setSignedIn] = useState<LayoutRectangle | null>(null);

  useImperativeHandle(ref, () => ({
    clear: () => {
      canvas.current?.clearSignature();
      setSignedIn(null);
    },
    read: async () => {
      if (!signedIn) return null;
      return new Promise((resolve) => {
        answer.current = resolve;
        canvas.current?.readSignature();
      });
    },
  }));

  const { width = 1, height = 1 } = signedIn ?? room ?? {};
  const scale = room ? Math.min(room.width / width, room.height / height) : 1;
  return (
    <View
      aria-label={label}
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.sheet, { width, height, transform: [{ scale }] }]}>
        <SignatureCanvas
          ref={canvas}
          trimWhitespace
          penColor={colors.navy}
          minWidth={1.2}
          maxWidth={3}
          webStyle={bareCanvas}
          onBegin={() => {
            setSignedIn(signedIn ?? room);
            onStroke();
          }}
          onOK={(image) => answer.current?.(image)}
          onEmpty={() => answer.current?.(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { position: 'absolute' },
});
