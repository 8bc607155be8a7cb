import { kindNames } from '@aplomb/domain/billing/names';
import { Redirect } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FormFailure } from '@/components/shared/form/Form';
import { Notice } from '@/components/shared/Notice';
import { PaperPages } from '@/components/shared/PaperPages';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row } from '@/components/shared/Stack';
import { Screen } from '@/components/shell/Screen';
import { colors, floatingShadow, radii } from '@/constants/theme';
import { type DraftSources, useDraftEditor } from '@/controllers/billing/useDraftEditor';
import { useFormats } from '@/i18n/useFormats';
import { DraftClosing } from './DraftClosing';
import { DraftHeading } from './DraftHeading';
import { LinesEditor } from './LinesEditor';
import { MissingDetails } from './MissingDetails';

export function DraftEditor(sources: DraftSources): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const editor = useDraftEditor(sources);
  const {
    form,
    pages,
    seed: { id, kind },
  } = editor;
  if (editor.deleted) return <Redirect href={`/billing?tab=${kind}s`} />;

  const dock = (
    <Column gap={8}>
      <FormFailure form={form} />
      <Row style={styles.dock}>
        <Button round look="night" icon={Eye} label={t('preview')} onPress={editor.preview} />
        <Button grow look="night" label={t('saveDraft')} onPress={form.submit} />
        <Button grow icon={Stamp} label={t('issue')} onPress={editor.issue} />
      </Row>
    </Column>
  );
  return (
    <Screen
      title={say(kindNames[kind])}
      back="/billing"
      maxWidth={1180}
      dock={dock}
      actions={
        id !== undefined && (
          <Button
            round
            look="white"
            icon={Trash}
            label={t('deleteDraft')}
            onPress={editor.remove}
          />
        )
      }
    >
      {editor.changedElsewhere && (
        <Notice text={t('changedElsewhere')}>
          <Button look="white" label={t('loadTheirs')} onPress={() => editor.keep('theirs')} />
          <Button look="white" label={t('keepMine')} onPress={() => editor.keep('mine')} />
        </Notice>
      )}
      <MissingDetails terms={editor.terms} customer={editor.customer} />
      <DraftHeading {...editor} />
      <LinesEditor {...editor} />
      <DraftClosing {...editor} />
      {pages && (
        <Sheet title={t('preview')} width={820} onClose={editor.closePreview}>
          <PaperPages pages={pages} labelOf={(page) => t('page', { page })} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dock: {
    padding: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.night,
    boxShadow: floatingShadow,
  },
});
