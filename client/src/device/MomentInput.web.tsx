import { type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import type { MomentInputProps } from './MomentInput';

/** The browser's own input writes in the browser's language, so at rest our wording covers it. */
export function MomentInput({
  mode,
  label,
  focused,
  onChange,
  children,
  ...input
}: MomentInputProps): ReactNode {
  return (
    <View style={styles.box}>
      <input
        {...input}
        type={mode}
        max={mode === 'date' ? '2199-12-31' : undefined}
        aria-label={label}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...inputStyle, color: focused ? colors.strong : colors.clear }}
      />
      {!focused && (
        <View aria-hidden style={styles.atRest}>
          {children}
        </View>
      )}
    </View>
  );
}

const inputStyle: CSSProperties = {
  width: '100%',
  height: 44,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 15,
};

const styles = StyleSheet.create({
  box: { flex: 1, minWidth: 0, justifyContent: 'center' },
  atRest: { position: 'absolute', left: 0, right: 22, pointerEvents: 'none' },
});
