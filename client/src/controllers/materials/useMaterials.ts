import type { FieldJob } from '@aplomb/domain/field/days';
import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { type MaterialLine, stepQuantity } from '@aplomb/domain/materials/material';
import type { Part } from '@aplomb/domain/materials/priceList';
import { both } from '@aplomb/domain/text/localized';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { toast, toastFailure } from '@/context/feedback';
import { newId } from '@/device/ids';
import { useTradeWrite } from '../field/useFieldDays';

const MOST_USUAL = 8;

interface Materials {
  /** The price list: usual parts first, then the job's trades', then the rest. */
  parts: Part[];
  /** The usual parts that are not on the job yet. */
  suggested: Part[];
  editing: MaterialLine | null;
  edit(line: MaterialLine | null): void;
  pick(part: Part): void;
  startFreeLine(): void;
  save(line: MaterialLine): Promise<unknown>;
  step(line: MaterialLine, by: 1 | -1): void;
}

export function useMaterials(job: FieldJob): Materials {
  const write = useTradeWrite(job);
  const { t } = useTranslation(['materials', 'common']);
  const jobTypes = useTrades().jobTypesOf(job);
  const priceList = useRemote(priceEndpoints.parts, {}).data?.items ?? [];
  const [editing, edit] = useState<MaterialLine | null>(null);

  const usualCodes = new Set(jobTypes.flatMap(({ materials }) => materials));
  const usual = [...usualCodes].flatMap(
    (code) => priceList.find((part) => part.code === code) ?? [],
  );
  const ofTrades = priceList.filter((part) => jobTypes.some(({ trade }) => trade === part.trade));
  const lineOf = (part: Part): MaterialLine | undefined =>
    job.materials.find(({ code }) => code === part.code);

  const save = ({ id, code, names, quantity, unit }: MaterialLine): Promise<unknown> =>
    write({
      kind: 'saveMaterial',
      input: { interventionId: job.id, id, code, names, quantity, unit },
    });

  const remove = async (line: MaterialLine): Promise<void> => {
    await write({ kind: 'removeMaterial', input: { interventionId: job.id, id: line.id } });
    toast(t('removed'), { action: { label: t('common:undo'), run: () => save(line) } });
  };

  return {
    parts: [...new Set([...usual, ...ofTrades, ...priceList])],
    suggested: usual.slice(0, MOST_USUAL).filter((part) => !lineOf(part)),
    editing,
    edit,
    save,
    pick: (part) => {
      const known = lineOf(part);
      const line = known ?? { ...part, id: newId(), quantity: '1' };
      // What is counted goes on at one press. What is measured needs its figure first.
      if (known) edit(line);
      else if (part.unit === 'piece' || part.unit === 'flat') save(line).catch(toastFailure);
      else edit({ ...line, quantity: '' });
    },
    startFreeLine: () => edit({ id: newId(), names: both('', ''), quantity: '1', unit: 'piece' }),
    step: (line, by) => {
      const quantity = stepQuantity(line.quantity, by);
      (quantity ? save({ ...line, quantity }) : remove(line)).catch(toastFailure);
    },
  };
}
