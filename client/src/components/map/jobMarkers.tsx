import { pointAt } from '@aplomb/domain/addresses/place';
import { statusNames } from '@aplomb/domain/interventions/names';
import type { PinnedJob } from '@aplomb/domain/planning/endpoints';
import type { Language } from '@aplomb/domain/text/localized';
import { statusTones } from '@/components/interventions/StatusPill';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { colors, tones } from '@/constants/theme';
import type { Marker } from './camera';
import { Pin } from './Pins';

export function jobMarkers(
  jobs: PinnedJob[],
  language: Language,
  selectedId: string | undefined,
  select: (id: string) => void,
): Marker[] {
  return jobs.flatMap((job): Marker[] => {
    const point = pointAt(job.lat, job.lng);
    if (!point) return [];
    const urgent = job.priority === 'emergency' && job.status !== 'completed';
    const selected = job.id === selectedId;
    const face = (
      <Pin large={selected} fill={urgent ? colors.danger : tones[statusTones[job.status]].ink}>
        <TradeIcon type={job.type} size={selected ? 22 : 16} color={colors.white} />
      </Pin>
    );
    const label = `${job.title}, ${job.customerName}, ${statusNames[job.status][language]}`;
    const mergesWith = selected ? undefined : 'jobs';
    return [{ ...point, id: job.id, label, face, mergesWith, onPress: () => select(job.id) }];
  });
}
