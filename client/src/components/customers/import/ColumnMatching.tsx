import { columnTitles } from '@aplomb/domain/customers/columns';
import { type ImportReport, sheetField, type SheetField } from '@aplomb/domain/customers/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/shared/Card';
import { Select } from '@/components/shared/form/Select';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';
import { useFormats } from '@/i18n/useFormats';

interface ColumnMatchingProps {
  columns: ImportReport['columns'];
  onMatch(column: number, field: SheetField): void;
}

/** A choice for each column that holds anything, over its first value. */
export function ColumnMatching({ columns, onMatch }: ColumnMatchingProps): ReactNode {
  const { t } = useTranslation('customerImport');
  const { say } = useFormats();
  const { phone } = useWindowSize();
  const options = sheetField.options.map((value) => ({ value, label: say(columnTitles[value]) }));
  return (
    <Section title={t('columns')}>
      <Row wrap gap={14} align="flex-start">
        {columns.map(
          ({ title, example, field }, index) =>
            example !== '' && (
              <Column key={index} gap={4} style={phone ? styles.whole : styles.third}>
                <Select
                  label={title || t('column', { number: index + 1 })}
                  options={options}
                  value={field}
                  onChange={(chosen) => onMatch(index, chosen)}
                />
                <Text variant="small" numberOfLines={1}>
                  {example}
                </Text>
              </Column>
            ),
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' }, third: { width: '31.5%' } });
