import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Button } from './Button';
import { Input } from './Input';
import { Row } from './Stack';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
  grow?: boolean;
}

export function SearchBox({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
  grow,
}: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, grow && styles.grow, focused && styles.focused]}>
      <Search size={18} color={colors.muted} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={200}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && (
        <Button
          round
          look="quiet"
          icon={X}
          label={t('clear')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 16,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.peach,
    backgroundColor: colors.white,
  },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  focused: { borderColor: colors.orange },
  clear: { marginRight: -14, marginVertical: -1 },
});
