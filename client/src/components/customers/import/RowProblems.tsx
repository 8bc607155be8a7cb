import type { RowProblem } from '@aplomb/domain/customers/import';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';

const SHOWN_AT_ONCE = 20;

export function RowProblems({ problems }: { problems: RowProblem[] }): ReactNode {
  const { t } = useTranslation('customerImport');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (problems.length === 0) return null;
  return (
    <Section title={t('problems')} aside={problems.length}>
      {problems.slice(0, shown).map(({ row, detail, rowRefused }, index) => (
        <Row key={index} gap={12}>
          <Column grow gap={1}>
            <Text variant="strong">{t('row', { row })}</Text>
            <Text variant="secondary">{detail}</Text>
          </Column>
          <Pill
            tone={rowRefused ? 'red' : 'amber'}
            label={t(rowRefused ? 'rowRefused' : 'valueLeftOut')}
          />
        </Row>
      ))}
      {problems.length > shown && (
        <Button look="link" label={t('showMore')} onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}
