import { type DefectClosing, earlierDefects } from '@aplomb/domain/equipment/defect';
import type { Equipment } from '@aplomb/domain/equipment/equipment';
import { equipmentName } from '@aplomb/domain/equipment/names';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelProps } from '@/components/job/panel';
import { Button } from '@/components/shared/Button';
import { Card, Section, SectionHeading } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Toggle } from '@/components/shared/Toggle';
import { SectionNote } from '@/components/trades/SectionNote';
import { useTradeWrite } from '@/controllers/field/useFieldDays';
import { useFormats } from '@/i18n/useFormats';
import { DefectRow } from './DefectRow';
import { EquipmentRow } from './EquipmentRow';
import { EquipmentSheet } from './EquipmentSheet';

function EarlierDefects({ job, editable }: PanelProps): ReactNode {
  const write = useTradeWrite(job);
  const { t } = useTranslation('equipment');
  const open = earlierDefects(job);
  const shown = [...open, ...job.closedDefects];
  if (shown.length === 0) return null;
  const resolve = (closing: DefectClosing): Promise<unknown> =>
    write({ kind: 'closeDefect', input: { ...closing, interventionId: job.id } });
  return (
    <Card tight>
      <SectionHeading title={t('defects')} aside={open.length} />
      {shown.map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          jobId={job.id}
          onResolve={editable ? resolve : undefined}
        />
      ))}
    </Card>
  );
}

function JobEquipment({ job, editable }: PanelProps): ReactNode {
  const write = useTradeWrite(job);
  const { t } = useTranslation('equipment');
  const { language } = useFormats();
  const [editing, setEditing] = useState<Equipment | 'new' | null>(null);
  const interventionId = job.id;
  if (!editable && job.equipment.length === 0) return null;
  return (
    <Section
      flush
      title={t('title')}
      aside={
        editable && (
          <Button
            round
            look="link"
            icon={Plus}
            label={t('add')}
            onPress={() => setEditing('new')}
          />
        )
      }
    >
      {editable && <SectionNote text={t(job.equipment.length > 0 ? 'linkHint' : 'none')} />}
      {job.equipment.map((piece) => (
        <EquipmentRow
          key={piece.id}
          piece={piece}
          onPress={editable ? () => setEditing(piece) : undefined}
        >
          {!editable ? (
            piece.linked && <Pill tone="blue" label={t('linked')} />
          ) : (
            <Toggle
              bare
              label={t('linkNamed', { name: equipmentName(piece, language) })}
              value={piece.linked}
              onChange={(linked) =>
                write({ kind: 'linkEquipment', input: { interventionId, id: piece.id, linked } })
              }
            />
          )}
        </EquipmentRow>
      ))}
      {editing && (
        <EquipmentSheet
          piece={editing}
          jobId={job.id}
          onClose={() => setEditing(null)}
          onSave={(details) =>
            write({ kind: 'saveEquipment', input: { ...details, interventionId } })
          }
        />
      )}
    </Section>
  );
}

/** What is wrong at a job's site, then the children, then what stands there. */
export function SiteEquipmentAndDefects({
  children,
  ...panel
}: PropsWithChildren<PanelProps>): ReactNode {
  return (
    <>
      <EarlierDefects {...panel} />
      {children}
      <JobEquipment {...panel} />
    </>
  );
}
