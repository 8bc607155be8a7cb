import { withChecklistAnswers } from '@aplomb/domain/checklists/answering';
import { blankChecklist, type ChecklistAnswers } from '@aplomb/domain/checklists/checklist';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import type { EntryForm } from '@/controllers/shared/useEntryForm';
import { type ChecklistBoxes, templateSoFar } from '@/controllers/trades/checklistBoxes';
import { useFormats } from '@/i18n/useFormats';
import { dropDrafts } from '@/offline/drafts';
import { ChecklistCard } from '../ChecklistCard';

/** The technician's own card, which the admin can try. Its answers go nowhere. */
export function Preview({ form }: { form: EntryForm<ChecklistBoxes> }): ReactNode {
  const { t } = useTranslation('trades');
  const { language } = useFormats();
  const by = { user: useSession().user, at: useNow() };
  const template = useWatch({ control: form.control, compute: templateSoFar });
  const [tried, setTried] = useState<ChecklistAnswers[]>([]);
  useEffect(() => () => dropDrafts(({ jobId }) => jobId === null), []);

  const checklists = tried.reduce(
    (soFar, answers) =>
      withChecklistAnswers({ technicianId: null, checklists: soFar }, answers, by).checklists,
    [blankChecklist({ ...template, required: false }, language)],
  );
  return (
    <Column style={styles.phone}>
      <Text variant="label" align="center" color="body">
        {t('previewTitle')}
      </Text>
      {checklists[0] && (
        <ChecklistCard
          checklist={checklists[0]}
          onSave={async (answers) => setTried((earlier) => [...earlier, answers])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  phone: {
    padding: 10,
    paddingTop: 14,
    borderRadius: radii.card + 8,
    backgroundColor: colors.cream,
  },
});
