import {
  type InstrumentChoice,
  isOverdue,
  type JobChecklist,
} from '@aplomb/domain/checklists/checklist';
import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { dayOf } from '@aplomb/domain/time/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Select } from '@/components/shared/form/Select';
import { Notice } from '@/components/shared/Notice';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';

export function InstrumentPicker({
  checklist,
  onPick,
}: {
  checklist: JobChecklist;
  onPick(id: string | null): void;
}): ReactNode {
  const { t } = useTranslation('checklists');
  const { date, zone } = useFormats();
  const today = dayOf(useNow(), zone);
  const instruments = useRemote(checklistEndpoints.instruments, {}).data?.items ?? [];
  if (instruments.length === 0 || !checklist.items.some(({ kind }) => kind === 'reading'))
    return null;

  const calibration = (instrument: InstrumentChoice): string =>
    t(isOverdue(instrument, today) ? 'overdue' : 'calibratedUntil', {
      date: date(instrument.nextCalibration),
    });
  const options = instruments.map((instrument) => ({
    value: instrument.id,
    label: `${instrument.name} · ${instrument.serial}`,
    detail: calibration(instrument),
  }));
  const chosen = instruments.find(({ id }) => id === checklist.instrumentId);
  return (
    <>
      <Select
        label={t('instrument')}
        options={[{ value: '', label: t('noInstrument') }, ...options]}
        value={checklist.instrumentId}
        onChange={(id) => onPick(id || null)}
      />
      {chosen && isOverdue(chosen, today) && (
        <Notice title={calibration(chosen)} text={t('overdueHint')} />
      )}
    </>
  );
}
