import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Card';
import { PaperPages } from '@/components/shared/PaperPages';
import { Loaded } from '@/components/shared/States';
import { useLetterheadPreview } from '@/controllers/reports/useLetterhead';
import type { EntryForm } from '@/controllers/shared/useEntryForm';

export function LetterheadPreview({ form }: { form: EntryForm<Letterhead> }): ReactNode {
  const { t } = useTranslation('reports');
  const preview = useLetterheadPreview(form);
  return (
    <Section title={t('preview')}>
      <Loaded remote={preview} rows={8}>
        {({ pages }) => <PaperPages pages={pages} labelOf={(page) => t('previewPage', { page })} />}
      </Loaded>
    </Section>
  );
}
