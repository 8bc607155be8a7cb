import { equipmentEndpoints } from '@aplomb/domain/equipment/endpoints';
import type { Equipment, EquipmentDetails } from '@aplomb/domain/equipment/equipment';
import { equipmentName } from '@aplomb/domain/equipment/names';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Loaded } from '@/components/shared/States';
import { SectionNote } from '@/components/trades/SectionNote';
import { useFormats } from '@/i18n/useFormats';
import { EquipmentRow } from './EquipmentRow';
import { EquipmentSheet } from './EquipmentSheet';

/** The office's card of a site's equipment. A row leads to `onOpen`, such as its history. */
export function SiteEquipment({
  siteId,
  onOpen,
}: {
  siteId: string;
  onOpen?(piece: Equipment): void;
}): ReactNode {
  const { t } = useTranslation('equipment');
  const { language } = useFormats();
  const equipment = useRemote(equipmentEndpoints.list, { siteId });
  const [editing, setEditing] = useState<Equipment | 'new' | null>(null);
  const save = (details: EquipmentDetails): Promise<unknown> =>
    editing === 'new'
      ? change(equipmentEndpoints.create, { ...details, siteId })
      : change(equipmentEndpoints.update, details);
  return (
    <Section
      flush
      title={t('title')}
      aside={
        <Button round look="link" icon={Plus} label={t('add')} onPress={() => setEditing('new')} />
      }
    >
      <Loaded remote={equipment} rows={1}>
        {({ items }) =>
          items.length === 0 ? (
            <SectionNote text={t('none')} />
          ) : (
            items.map((piece) => (
              <EquipmentRow key={piece.id} piece={piece} onPress={onOpen && (() => onOpen(piece))}>
                <Button
                  round
                  look="soft"
                  icon={Pencil}
                  label={t('editNamed', { name: equipmentName(piece, language) })}
                  onPress={() => setEditing(piece)}
                />
              </EquipmentRow>
            ))
          )
        }
      </Loaded>
      {editing && <EquipmentSheet piece={editing} onSave={save} onClose={() => setEditing(null)} />}
    </Section>
  );
}
