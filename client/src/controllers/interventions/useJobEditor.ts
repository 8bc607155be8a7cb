import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import { pointAt } from '@aplomb/domain/addresses/place';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import {
  type Intervention,
  newIntervention,
  type Priority,
  type SavedIntervention,
} from '@aplomb/domain/interventions/intervention';
import { nextQuarterHour } from '@aplomb/domain/planning/freeSlots';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { change, type Remote, useRemote } from '@/api/queries';
import { toast, toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import { useSettled } from '@/context/useSettled';
import { newId } from '@/device/ids';
import { type Advice, type Remedy, useAdvice } from '../planning/useAdvice';
import { type Move, rebook } from '../planning/useJobMoves';
import type { Choice } from '../planning/useSelectedJob';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';
import {
  entryOf,
  type JobEntry,
  jobEntry,
  type JobSeed,
  type JobValues,
  NEW,
  startOf,
  valuesOf,
} from './jobValues';
import { placeOf } from './placeOf';

export interface JobEditing {
  jobId: string;
  form: EntryForm<JobValues>;
  values: JobValues;
  sites: Site[];
  /** Null until the job has a time. */
  advice: Remote<Advice> | null;
  remedy: Remedy;
  choose(choice: Choice): void;
  startSoon(): void;
  setPriority(priority: Priority): void;
}

/** Moves the jobs that an emergency landed on, and gives the warnings that then hold. */
async function makeRoom(
  { warnings }: SavedIntervention,
  displaced: Move[],
): Promise<SavedIntervention['warnings']> {
  if (displaced.length === 0) return warnings;
  try {
    const moved = await rebook(displaced);
    const lasting = warnings.filter(({ code }) => code !== 'overlap');
    return [...lasting, ...moved.flatMap((job) => job.warnings)];
  } catch (error) {
    toastFailure(error);
    return warnings;
  }
}

/** Edits the seed if it has an id, and otherwise makes a new job from it. */
export function useJobEditor(seed: JobSeed, onSaved: (job: Intervention) => void): JobEditing {
  const { t } = useTranslation('jobEditor');
  const zone = useSession().company.timeZone;
  // The version is the one that the form was filled from, even if a live update brings a newer.
  const [opened] = useState(() => ({ ...seed, id: seed.id ?? newId() }));
  const [remedy, setRemedy] = useState<Remedy>('shift');

  const form: EntryForm<JobValues> = useEntryForm({
    schema: jobEntry,
    initial: valuesOf(opened, zone),
    toInput: (typed) => entryOf(typed, opened, zone),
    save: (entry) => save(entry),
  });
  const { control, setValue } = form;
  const values = useWatch({ control }) as JobValues;
  const { customerId, siteId, requiredSkills, priority } = values;

  const sites = useRemote(
    siteEndpoints.list,
    customerId && customerId !== NEW ? { customerId, limit: 500 } : null,
  ).data?.items;
  const obviousSiteId = sites && sites.length <= 1 ? (sites[0]?.id ?? NEW) : null;
  useEffect(() => {
    if (!siteId && obviousSiteId) setValue('siteId', obviousSiteId);
  }, [siteId, obviousSiteId, setValue]);

  const address = useSettled(values.address.trim(), 400);
  const typedPlace = useRemote(
    addressEndpoints.locate,
    siteId === NEW && address ? { q: address } : null,
  ).data?.place;
  const place = typedPlace ?? sites?.find(({ id }) => id === siteId);
  const plannedStart = startOf(values, opened, zone);
  const timing = newIntervention
    .pick({ plannedStart: true, durationMin: true })
    .safeParse({ plannedStart, durationMin: Number(values.durationMin) });
  const durationMin = timing.data?.durationMin;
  const need =
    plannedStart && durationMin
      ? { id: opened.id, plannedStart, durationMin, requiredSkills, priority }
      : null;
  const advice = useAdvice(need, pointAt(place?.lat, place?.lng));

  async function save(entry: JobEntry): Promise<void> {
    const { technicianId } = entry;
    const displaced = technicianId && advice.data ? advice.data.movesFor(technicianId, remedy) : [];
    const details = { ...entry, ...(await placeOf(entry, setValue)), id: opened.id };
    const job = seed.id
      ? await change(interventionEndpoints.update, { ...details, version: opened.version })
      : await change(interventionEndpoints.create, { ...details, followsId: opened.followsId });
    const warnings = (await makeRoom(job, displaced)).map(({ detail }) => detail);
    toast([t('saved', job), ...warnings].join(' '), {
      kind: warnings.length > 0 ? 'warning' : 'success',
    });
    onSaved(job);
  }

  const choose = (choice: Choice): void => {
    if (choice.remedy) setRemedy(choice.remedy);
    if (choice.technicianId) setValue('technicianId', choice.technicianId, { shouldDirty: true });
    if (choice.plannedStart) {
      const slot = valuesOf(choice, zone);
      setValue('day', slot.day);
      setValue('plannedStart', slot.plannedStart);
    }
  };
  const startSoon = (): void => choose({ plannedStart: nextQuarterHour(new Date().toISOString()) });
  const setPriority = (chosen: Priority): void => {
    setValue('priority', chosen, { shouldDirty: true });
    // The start came from whichever day the calendar showed, and an emergency cannot wait for that.
    const unchosen =
      !seed.id && !seed.technicianId && plannedStart === (opened.plannedStart ?? null);
    if (chosen === 'emergency' && unchosen) startSoon();
  };

  return {
    jobId: opened.id,
    form,
    values,
    sites: sites ?? [],
    advice: need && advice,
    remedy,
    choose,
    startSoon,
    setPriority,
  };
}
