import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LetterheadEditor } from '@/components/reports/LetterheadEditor';
import { Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useLetterhead } from '@/controllers/reports/useLetterhead';

export default function ReportSettings(): ReactNode {
  const { t } = useTranslation('reports');
  const letterhead = useLetterhead();
  return (
    <Screen title={t('settings')} back="/settings" maxWidth={1180}>
      <Loaded remote={letterhead}>{(saved) => <LetterheadEditor saved={saved} />}</Loaded>
    </Screen>
  );
}
