import { holdsWords } from '@aplomb/domain/text/fold';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { SearchBox } from './SearchBox';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export function OptionRow({
  label,
  detail,
  leading,
  chosen,
  danger,
  onPress,
}: Omit<Option, 'value'> & { chosen?: boolean; danger?: boolean; onPress(): void }): ReactNode {
  return (
    <Tap onPress={onPress} style={[styles.option, chosen && styles.chosen]}>
      {leading}
      <Column grow gap={0}>
        <Text weight={chosen ? 'bold' : 'semibold'} color={danger ? 'danger' : 'body'}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </Column>
      {chosen && <Check size={18} color={colors.orangeText} />}
    </Tap>
  );
}

const SEARCH_FROM = 9;
const MOST_SHOWN = 100;

/** A list to pick from, with a search box once it is long. */
export function Options<Value extends string>({
  options,
  chosen,
  onPick,
}: {
  options: Option<Value>[];
  chosen: readonly string[];
  onPick(value: Value): void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matching = options.filter(({ label, detail = '' }) =>
    holdsWords(`${label} ${detail}`, search),
  );
  const pickFirst = (): void => matching[0] && onPick(matching[0].value);
  return (
    <Column gap={8}>
      {options.length >= SEARCH_FROM && (
        <SearchBox
          autoFocus
          label={t('search')}
          value={search}
          onChange={setSearch}
          onSubmit={pickFirst}
        />
      )}
      <Column gap={2}>
        {matching.slice(0, MOST_SHOWN).map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            chosen={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Column>
      {matching.length === 0 && (
        <Text variant="secondary" align="center">
          {t('noMatch')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.input,
    backgroundColor: colors.white,
  },
  chosen: { backgroundColor: colors.selected },
});
