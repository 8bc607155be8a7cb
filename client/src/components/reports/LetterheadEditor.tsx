import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { FormFailure } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useLetterheadForm } from '@/controllers/reports/useLetterhead';
import { AccentField, LogoField, SectionsField } from './LetterheadFields';
import { LetterheadPreview } from './LetterheadPreview';

export function LetterheadEditor({ saved }: { saved: Letterhead }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const form = useLetterheadForm(saved);
  return (
    <Columns min={380}>
      <Column>
        <Section title={t('letterhead')}>
          <Text variant="secondary">{t('letterheadHint')}</Text>
          <LogoField form={form} />
          <AccentField form={form} />
          <TextField
            multiline
            form={form}
            name="footer"
            label={t('footer')}
            hint={t('footerHint')}
          />
        </Section>
        <Section title={t('sections')}>
          <SectionsField form={form} />
        </Section>
        <FormFailure form={form} />
        <Button large busy={form.busy} label={t('common:save')} onPress={form.submit} />
      </Column>
      <LetterheadPreview form={form} />
    </Columns>
  );
}
