import { netOf } from '@aplomb/domain/billing/totals';
import { unitNames, units } from '@aplomb/domain/materials/priceList';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Columns } from '@/components/shared/Columns';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { type DraftValues, pricedOf } from '@/controllers/billing/draftValues';
import { useFormats } from '@/i18n/useFormats';

const TABLE_FROM = 1160;
const columns = ['desc', 'qty', 'unit', 'unitPrice', 'vatRate', 'net'] as const;

export function LineTitles(): ReactNode {
  const { t } = useTranslation('billing');
  if (useWindowSize().width < TABLE_FROM) return null;
  return (
    <Row aria-hidden style={styles.titles}>
      {columns.map((name) => (
        <View key={name} style={styles[name]}>
          <Text variant="label">{t(name)}</Text>
        </View>
      ))}
    </Row>
  );
}

interface LineProps {
  control: Control<DraftValues>;
  index: number;
}
interface LineFieldsProps extends LineProps {
  isLast: boolean;
  move(from: number, to: number): void;
  remove(index: number): void;
}

function LineNet({ control, index }: LineProps): ReactNode {
  const { money } = useFormats();
  const priced = pricedOf(useWatch({ control, name: `lines.${index}` }));
  return (
    <Text variant="strong" weight="bold" style={styles.amount}>
      {priced ? money(netOf(priced)) : '–'}
    </Text>
  );
}

/** A row of the table on a wide window, and a card of labelled fields on a narrow one. */
export function LineFields({ control, index, isLast, move, remove }: LineFieldsProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const inTable = useWindowSize().width >= TABLE_FROM;
  const rank = index + 1;
  const field = { form: { control }, bare: inTable };
  const cells = {
    desc: (
      <TextField {...field} name={`lines.${index}.desc`} label={t('desc')} autoComplete="off" />
    ),
    qty: (
      <TextField
        {...field}
        name={`lines.${index}.qty`}
        label={t('qty')}
        kind="decimal"
        selectTextOnFocus
      />
    ),
    unit: (
      <SelectField
        {...field}
        name={`lines.${index}.unit`}
        label={t('unit')}
        options={units.map((value) => ({ value, label: say(unitNames[value]) }))}
      />
    ),
    unitPrice: (
      <TextField
        {...field}
        name={`lines.${index}.unitPrice`}
        label={t('unitPrice')}
        kind="decimal"
        suffix="€"
      />
    ),
    vatRate: (
      <TextField
        {...field}
        name={`lines.${index}.vatRate`}
        label={t('vatRate')}
        kind="decimal"
        suffix="%"
        selectTextOnFocus
      />
    ),
    net: <LineNet control={control} index={index} />,
  };
  const menu = (
    <ActionMenu
      look="quiet"
      label={t('lineActions', { rank })}
      actions={[
        index > 0 && { label: t('moveUp'), icon: ArrowUp, run: () => move(index, index - 1) },
        !isLast && { label: t('moveDown'), icon: ArrowDown, run: () => move(index, index + 1) },
        { label: t('removeLine'), icon: Trash, danger: true, run: () => remove(index) },
      ]}
    />
  );
  return inTable ? (
    <Row role="group" aria-label={t('line', { rank })} align="flex-start">
      {columns.map((name) => (
        <View key={name} style={styles[name]}>
          {cells[name]}
        </View>
      ))}
      {menu}
    </Row>
  ) : (
    <Column role="group" aria-label={t('line', { rank })} gap={8} style={styles.card}>
      {cells.desc}
      <Columns min={110} gap={8}>
        {cells.qty}
        {cells.unit}
        {cells.unitPrice}
        {cells.vatRate}
      </Columns>
      <Row>
        <Text grow variant="label">
          {t('net')}
        </Text>
        {cells.net}
        {menu}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { paddingRight: sizes.touch + 8 },
  desc: { flex: 1, minWidth: 0 },
  qty: { width: 92 },
  unit: { width: 116 },
  unitPrice: { width: 128 },
  vatRate: { width: 88 },
  net: { width: 108, alignItems: 'flex-end' },
  amount: { paddingVertical: 13 },
  card: { padding: 12, paddingBottom: 2, borderRadius: radii.band, backgroundColor: colors.page },
});
