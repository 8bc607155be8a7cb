import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { checklistTitle } from '@aplomb/domain/checklists/names';
import { type ChecklistTemplate, newChecklistTemplate } from '@aplomb/domain/checklists/template';
import { codeFrom } from '@aplomb/domain/trades/wording';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { change, useRemote } from '@/api/queries';
import { Divider } from '@/components/shared/Card';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { Segmented } from '@/components/shared/Segmented';
import { Column, Row } from '@/components/shared/Stack';
import { WordingFields } from '@/components/trades/editor/WordingFields';
import { useWindowSize } from '@/context/useWindowSize';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { checklistBoxes, typedItems } from '@/controllers/trades/checklistBoxes';
import { useFormats } from '@/i18n/useFormats';
import { ItemsEditor } from './ItemsEditor';
import { Preview } from './Preview';

export function ChecklistSheet({
  trade,
  template,
  onClose,
}: {
  trade: string;
  template?: ChecklistTemplate;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['trades', 'common']);
  const { say, language } = useFormats();
  const { desk } = useWindowSize();
  const [side, setSide] = useState('edit');
  const taken = useRemote(checklistEndpoints.list, {}).data?.items.map(
    ({ referenceCode }) => referenceCode,
  );
  const form = useEntryForm({
    schema: newChecklistTemplate,
    initial: checklistBoxes(trade, template),
    toInput: (boxes) => ({
      ...boxes,
      referenceCode: boxes.referenceCode.trim() || codeFrom(boxes.names, taken),
      items: typedItems(boxes.items),
    }),
    save: (input) =>
      change(template ? checklistEndpoints.revise : checklistEndpoints.create, {
        ...input,
        version: template?.version,
      }).then(onClose),
  });
  const previewOnly = !desk && side === 'preview';
  return (
    <FormSheet
      form={form}
      title={template ? checklistTitle(template, language) : t('newChecklist')}
      width={desk ? 1080 : 620}
      onClose={onClose}
    >
      {!desk && (
        <Segmented
          label={t('checklist')}
          value={side}
          onChange={setSide}
          options={[
            { value: 'edit', label: t('common:edit') },
            { value: 'preview', label: t('preview') },
          ]}
        />
      )}
      <Row gap={20} align="flex-start">
        <Column grow gap={14} style={previewOnly && styles.hidden}>
          {template && (
            <Notice
              tone="blue"
              text={`${say(template.notice)} ${t('nextVersion', { version: template.version + 1 })}`.trim()}
            />
          )}
          <WordingFields form={form} name="names" label={t('name')} />
          <ItemsEditor form={form} />
          <Divider />
          <WordingFields form={form} name="notice" label={t('notice')} multiline />
          <ToggleField form={form} name="showsMeterNumber" label={t('showsMeterNumber')} />
          {template ? (
            <ToggleField
              form={form}
              name="archived"
              label={t('archived')}
              hint={t('archivedHint')}
            />
          ) : (
            <TextField
              form={form}
              name="referenceCode"
              label={t('referenceCode')}
              placeholder={t('codeIfEmpty')}
            />
          )}
        </Column>
        {(desk || previewOnly) && (
          <Column grow={!desk} style={desk && styles.beside}>
            <Preview form={form} />
          </Column>
        )}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, beside: { width: 400 } });
