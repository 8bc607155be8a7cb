import { repeatUnits } from '@aplomb/domain/maintenance/repeat';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedField } from '@/components/shared/form/ChoiceFields';
import { TextField } from '@/components/shared/form/TextField';
import { Column, Row } from '@/components/shared/Stack';

export function RepeatFields<Values extends FieldValues>({
  form,
  every,
  unit,
}: {
  form: { control: Control<Values> };
  every: Path<Values>;
  unit: Path<Values>;
}): ReactNode {
  const { t } = useTranslation('maintenance');
  return (
    <Row align="flex-start">
      <Column style={styles.count}>
        <TextField form={form} name={every} kind="integer" label={t('every')} />
      </Column>
      <Column grow>
        <SegmentedField
          form={form}
          name={unit}
          label={t('unit')}
          options={repeatUnits.map((value) => ({ value, label: t(`unit_${value}`) }))}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { width: 84 } });
