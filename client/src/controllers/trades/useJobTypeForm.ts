import type { Repeat } from '@aplomb/domain/maintenance/repeat';
import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import {
  type JobType,
  type JobTypeEntry,
  newJobType,
  type Trade,
} from '@aplomb/domain/trades/trade';
import { codeFrom } from '@aplomb/domain/trades/wording';
import { change } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { wordingBoxes } from './wordingBoxes';

type Values = JobTypeEntry & { repeats: boolean; repeat: Repeat };

export function useJobTypeForm(
  trade: Trade,
  jobType: JobType | undefined,
  onSaved: () => void,
): EntryForm<Values> {
  const taken = (useTrades().remote.data ?? [])
    .flatMap(({ jobTypes }) => jobTypes)
    .map(({ code }) => code);
  const initial: Values = {
    code: '',
    trade: trade.code,
    durationMin: 60,
    skills: trade.skills.slice(0, 1).map(({ code }) => code),
    checklist: null,
    checklistRequired: false,
    materials: [],
    archived: false,
    ...jobType,
    names: wordingBoxes(jobType?.names),
    phrases: jobType?.phrases.map(wordingBoxes) ?? [],
    repeats: Boolean(jobType?.repeat),
    repeat: jobType?.repeat ?? { every: 1, unit: 'years' },
  };
  return useEntryForm({
    schema: newJobType,
    initial,
    toInput: (values) => ({
      ...values,
      code: values.code.trim() || codeFrom(values.names, taken),
      checklistRequired: values.checklistRequired && values.checklist !== null,
      repeat: values.repeats ? values.repeat : null,
    }),
    save: (input) =>
      change(jobType ? tradeEndpoints.updateJobType : tradeEndpoints.createJobType, input).then(
        onSaved,
      ),
  });
}
