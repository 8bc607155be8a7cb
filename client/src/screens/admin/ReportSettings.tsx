import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccentField, LogoField, SectionsField } from '@/components/reports/LetterheadFields';
import { LetterheadPreview } from '@/components/reports/LetterheadPreview';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { FormFailure } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useLetterhead, useLetterheadForm } from '@/controllers/reports/useLetterhead';

const frame = { back: '/settings', maxWidth: 1180 } as const;

function Editor({ saved }: { saved: Letterhead }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { phone } = useWindowSize();
  const form = useLetterheadForm(saved);
  const failure = <FormFailure form={form} />;
  const save = (
    <Button large={phone} busy={form.busy} label={t('common:save')} onPress={form.submit} />
  );
  const dock = (
    <Column>
      {failure}
      {save}
    </Column>
  );
  return (
    <Screen {...frame} title={t('settings')} actions={!phone && save} dock={phone && dock}>
      {!phone && failure}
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
        </Column>
        <LetterheadPreview form={form} />
      </Columns>
    </Screen>
  );
}

export function ReportSettings(): ReactNode {
  const { t } = useTranslation('reports');
  const letterhead = useLetterhead();
  if (letterhead.data) return <Editor saved={letterhead.data} />;
  return (
    <Screen {...frame} title={t('settings')}>
      <Loaded remote={letterhead}>{() => null}</Loaded>
    </Screen>
  );
}
