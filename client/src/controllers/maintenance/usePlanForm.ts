import { equipmentEndpoints } from '@aplomb/domain/equipment/endpoints';
import { equipmentName } from '@aplomb/domain/equipment/names';
import { maintenanceEndpoints } from '@aplomb/domain/maintenance/endpoints';
import { type MaintenancePlan, newPlan } from '@aplomb/domain/maintenance/plan';
import type { Repeat } from '@aplomb/domain/maintenance/repeat';
import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import { useWatch } from 'react-hook-form';
import { change, useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import type { Option } from '@/components/shared/Options';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { useFormats } from '@/i18n/useFormats';

type Chosen =
  'siteId' | 'jobType' | 'equipmentId' | 'startsOn' | 'endsOn' | 'technicianId' | 'time';
export type PlanValues = Repeat & Record<Chosen, string | null> & { active: boolean };

interface PlanForm {
  form: EntryForm<PlanValues>;
  jobTypes: Option[];
  equipment: Option[];
  technicians: Option[];
  booked: boolean;
  /** Takes the interval that a job type is usually repeated at. */
  suggestInterval(jobType: string): void;
}

export function usePlanForm(
  plan: MaintenancePlan | undefined,
  atSite: string | undefined,
  onSaved: () => void,
): PlanForm {
  const { say, language } = useFormats();
  const trades = useTrades();
  const initial: PlanValues = plan ?? {
    siteId: atSite ?? null,
    jobType: null,
    equipmentId: null,
    every: 1,
    unit: 'years',
    startsOn: null,
    endsOn: null,
    technicianId: null,
    time: null,
    active: true,
  };
  const form = useEntryForm({
    schema: newPlan,
    initial,
    toInput: (values) => ({ ...values, time: values.technicianId && values.time }),
    save: async (input) => {
      if (plan) await change(maintenanceEndpoints.update, { ...input, id: plan.id });
      else await change(maintenanceEndpoints.create, input);
      onSaved();
    },
  });
  const [siteId, technicianId] = useWatch({
    control: form.control,
    name: ['siteId', 'technicianId'],
  });
  const pieces = useRemote(equipmentEndpoints.list, siteId ? { siteId } : null).data?.items ?? [];
  const team = useRemote(teamEndpoints.list, { limit: 500 }).data?.items ?? [];
  return {
    form,
    booked: technicianId !== null,
    jobTypes: trades.active.flatMap((trade) =>
      trade.jobTypes.map(({ code, names }) => ({
        value: code,
        label: say(names),
        detail: say(trade.names),
      })),
    ),
    equipment: pieces
      .filter(({ id, archived }) => !archived || id === plan?.equipmentId)
      .map((piece) => ({
        value: piece.id,
        label: equipmentName(piece, language),
        detail: piece.location,
      })),
    technicians: team
      .filter(({ id, active, worksInField }) => (active && worksInField) || id === technicianId)
      .map(({ id, name }) => ({ value: id, label: name })),
    suggestInterval: (code) => {
      const usual = trades.jobType(code)?.repeat;
      if (!usual) return;
      form.setValue('every', usual.every);
      form.setValue('unit', usual.unit);
    },
  };
}
