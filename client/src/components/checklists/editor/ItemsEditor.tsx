import { eitherLanguage } from '@aplomb/domain/trades/wording';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { SectionHeading } from '@/components/shared/Card';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { colors, radii } from '@/constants/theme';
import type { EntryForm } from '@/controllers/shared/useEntryForm';
import { type ChecklistBoxes, itemBoxes } from '@/controllers/trades/checklistBoxes';
import { useRows } from '@/controllers/trades/useRows';
import { useFormats } from '@/i18n/useFormats';
import { ItemFields } from './ItemFields';

const kindIcons = {
  check: CircleCheck,
  reading: Gauge,
  choice: List,
  text: Type,
  tick: SquareCheck,
};

export function ItemsEditor({ form }: { form: EntryForm<ChecklistBoxes> }): ReactNode {
  const { t } = useTranslation(['trades', 'common']);
  const { say } = useFormats();
  const { fields, refused, append, move, remove } = useRows(form, 'items');
  const items = useWatch({ control: form.control, name: 'items' });
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  return (
    <Column gap={6}>
      <SectionHeading title={t('items')} aside={fields.length} />
      {fields.map(({ id, ...saved }, index) => {
        const { kind, labels } = items[index] ?? saved;
        // An item with no code is new, and starts unfolded.
        const open = refused[index] || (unfolded[id] ?? saved.code === '');
        return (
          <Column key={id} gap={0} style={styles.item}>
            <Row gap={0}>
              <Column grow>
                <ListRow
                  ground="page"
                  title={say(eitherLanguage(labels)) || t('item', { rank: index + 1 })}
                  detail={t(`kind_${kind}`)}
                  leading={
                    <IconDisc
                      icon={kindIcons[kind]}
                      size={36}
                      fill={colors.white}
                      ink={colors.navy}
                    />
                  }
                  onPress={() => setUnfolded({ ...unfolded, [id]: !open })}
                />
              </Column>
              <ActionMenu
                look="soft"
                actions={[
                  index > 0 && {
                    label: t('moveUp'),
                    icon: ArrowUp,
                    run: () => move(index, index - 1),
                  },
                  index < fields.length - 1 && {
                    label: t('moveDown'),
                    icon: ArrowDown,
                    run: () => move(index, index + 1),
                  },
                  {
                    label: t('common:remove'),
                    icon: Trash,
                    danger: true,
                    run: () => remove(index),
                  },
                ]}
              />
            </Row>
            {open && (
              <Column style={styles.fields}>
                <ItemFields form={form} index={index} kind={kind} />
              </Column>
            )}
          </Column>
        );
      })}
      {fields.length === 0 && <FieldFrame error={t('noItems')} />}
      <Button look="outline" icon={Plus} label={t('addItem')} onPress={() => append(itemBoxes())} />
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingRight: 6, borderRadius: radii.band, backgroundColor: colors.page },
  fields: { paddingLeft: 14, paddingRight: 8, paddingTop: 4, paddingBottom: 10 },
});
