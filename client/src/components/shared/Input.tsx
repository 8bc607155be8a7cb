import { createContext, type ReactNode, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { useAutoFocus } from '@/controllers/shared/useAutoFocus';

/** True on the dark screens, where fields draw light on dark. */
export const OnNight = createContext(false);

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare text input, carrying the font. Its box is drawn by whatever holds it. */
export function Input({ style, autoFocus, ref, ...rest }: InputProps): ReactNode {
  const night = use(OnNight);
  return (
    <TextInput
      placeholderTextColor={night ? colors.nightText : colors.muted}
      {...rest}
      ref={useAutoFocus(autoFocus, ref)}
      style={[styles.input, rest.multiline && styles.multiline, night && styles.night, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 42,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.strong,
  },
  multiline: { minHeight: 92, paddingVertical: 12, lineHeight: 21, verticalAlign: 'top' },
  night: { color: colors.white },
});
