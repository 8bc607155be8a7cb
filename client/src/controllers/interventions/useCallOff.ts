import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { atTime } from '@aplomb/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { change } from '@/api/queries';
import { toast } from '@/context/feedback';
import { useFormats } from '@/i18n/useFormats';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

interface CallOffValues {
  postponeReason: string;
  cancelReason: string;
  day: string | null;
  plannedStart: string | null;
}

export function useCallOff(
  { id, plannedStart }: Pick<Intervention, 'id' | 'plannedStart'>,
  status: 'postponed' | 'cancelled',
  onDone: () => void,
): EntryForm<CallOffValues> {
  const { t } = useTranslation('planning');
  const { zone, time } = useFormats();
  const initial: CallOffValues = {
    postponeReason: '',
    cancelReason: '',
    day: null,
    plannedStart: plannedStart && time(plannedStart),
  };
  return useEntryForm({
    schema: interventionEndpoints.move.input,
    initial,
    toInput: ({ day, plannedStart: start, ...reasons }) => ({
      id,
      status,
      ...reasons,
      plannedStart: day && (start ? atTime(day, start, zone) : ''),
    }),
    save: async (move) => {
      const { warnings } = await change(interventionEndpoints.move, move);
      toast(t(status));
      for (const { detail } of warnings) toast(detail, { kind: 'warning' });
      onDone();
    },
  });
}
