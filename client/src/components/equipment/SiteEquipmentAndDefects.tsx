import { type DefectClosing, earlierDefects } from '@aplomb/domain/equipment/defect';
import type { Equipment } from '@aplomb/domain/equipment/equipment';
import { equipmentName } from '@aplomb/domain/equipment/names';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card, Section, SectionHeading } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Toggle } from '@/components/shared/Toggle';
import type { FieldPanelProps } from '@/components/trades/fieldPanel';
import { SectionNote } from '@/components/trades/SectionNote';
import { useFormats } from '@/i18n/useFormats';
import { DefectRow } from './DefectRow';
import { EquipmentRow } from './EquipmentRow';
import { EquipmentSheet } from './EquipmentSheet';

function EarlierDefects({ job, onWrite, readOnly }: FieldPanelProps): ReactNode {
  const { t } = useTranslation('equipment');
  const open = earlierDefects(job);
  const shown = [...open, ...job.closedDefects];
  if (shown.length === 0) return null;
  const resolve = (closing: DefectClosing): Promise<unknown> =>
    onWrite({ kind: 'closeDefect', input: { ...closing, interventionId: job.id } });
  return (
    <Card tight>
      <SectionHeading title={t('defects')} aside={open.length} />
      {shown.map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          jobId={job.id}
          onResolve={readOnly ? undefined : resolve}
        />
      ))}
    </Card>
  );
}

function JobEquipment({ job, onWrite, readOnly }: FieldPanelProps): ReactNode {
  const { t } = useTranslation('equipment');
  const { language } = useFormats();
  const [editing, setEditing] = useState<Equipment | 'new' | null>(null);
  const interventionId = job.id;
  if (readOnly && job.equipment.length === 0) return null;
  return (
    <Section
      flush
      title={t('title')}
      aside={
        !readOnly && (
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
      {!readOnly && <SectionNote text={t(job.equipment.length > 0 ? 'linkHint' : 'none')} />}
      {job.equipment.map((piece) => (
        <EquipmentRow
          key={piece.id}
          piece={piece}
          onPress={readOnly ? undefined : () => setEditing(piece)}
        >
          {readOnly ? (
            piece.linked && <Pill tone="blue" label={t('linked')} />
          ) : (
            <Toggle
              bare
              label={t('linkNamed', { name: equipmentName(piece, language) })}
              value={piece.linked}
              onChange={(linked) =>
                onWrite({ kind: 'linkEquipment', input: { interventionId, id: piece.id, linked } })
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
            onWrite({ kind: 'saveEquipment', input: { ...details, interventionId } })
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
}: PropsWithChildren<FieldPanelProps>): ReactNode {
  return (
    <>
      <EarlierDefects {...panel} />
      {children}
      <JobEquipment {...panel} />
    </>
  );
}
