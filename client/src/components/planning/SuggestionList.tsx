import type { Obstacle } from '@aplomb/domain/planning/obstacles';
import type { Suggestion } from '@aplomb/domain/planning/suggestions';
import { dayOf } from '@aplomb/domain/time/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { Avatar } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import type { Advice } from '@/controllers/planning/useAdvice';
import type { Choice } from '@/controllers/planning/useSelectedJob';
import { useFormats } from '@/i18n/useFormats';

interface SuggestionListProps {
  advice: Advice;
  chosenId: string | null | undefined;
  choose(choice: Choice): void;
}

const MOST_OFFERED = 6;

export function SuggestionList({
  advice: { need, offered, leftOut, freeSlots },
  chosenId,
  choose,
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation('planning');
  const { time, shortWeekday, number, zone } = useFormats();
  const { skillName } = useTrades();

  const availability = ({ busyWith, freeUntil }: Suggestion): string => {
    if (busyWith) return t('busyWith', { title: busyWith.title });
    const sameDay = freeUntil && dayOf(freeUntil, zone) === dayOf(need.plannedStart, zone);
    return sameDay ? t('freeUntil', { time: time(freeUntil) }) : t('free');
  };
  const origin = ({ distanceKm, fixAt }: Suggestion): string => {
    if (distanceKm === null) return t('noDistance');
    return fixAt ? t('fromFix', { time: time(fixAt) }) : t('fromHome');
  };
  const reason = (why: Obstacle): string => {
    if (why.kind === 'unskilled')
      return t('why_unskilled', { skills: why.skills.map(skillName).join(', ') });
    return why.kind === 'booked'
      ? t('why_booked', { time: time(why.span.end) })
      : t(`why_${why.kind}`);
  };
  const namesByReason = new Map<string, string[]>();
  for (const { person, why } of leftOut)
    namesByReason.set(reason(why), [...(namesByReason.get(reason(why)) ?? []), person.name]);
  const people = [...namesByReason]
    .map(([why, names]) => `${names.join(', ')} (${why})`)
    .join(' · ');

  return (
    <Column gap={8} role="group" aria-label={t('suggested')}>
      <Text variant="label">{t('suggested')}</Text>
      {offered.length === 0 && <Notice text={t('nobodyFree')} />}
      {offered.slice(0, MOST_OFFERED).map((offer) => (
        <ListRow
          key={offer.person.id}
          ground="page"
          selected={offer.person.id === chosenId}
          onPress={() => choose({ technicianId: offer.person.id })}
          leading={<Avatar name={offer.person.name} size={36} />}
          title={offer.person.name}
          trailing={
            offer.distanceKm !== null && (
              <Text weight="bold" color="strong">
                {t('km', { km: number(offer.distanceKm, 1) })}
              </Text>
            )
          }
        >
          <Text variant="small">
            {availability(offer)} · {origin(offer)}
          </Text>
          {offer.outsideHours && (
            <Text variant="small" weight="semibold" color="orangeText">
              {t('outsideHours')}
            </Text>
          )}
        </ListRow>
      ))}
      {freeSlots.length > 0 && <Text variant="label">{t('freeSlots')}</Text>}
      {freeSlots.map(({ person, plannedStart }) => (
        <ListRow
          key={person.id}
          ground="page"
          leading={<Avatar name={person.name} size={36} />}
          title={`${shortWeekday(plannedStart)}, ${time(plannedStart)}`}
          detail={person.name}
          onPress={() => choose({ technicianId: person.id, plannedStart })}
        />
      ))}
      {leftOut.length > 0 && <Text variant="small">{t('notOffered', { people })}</Text>}
    </Column>
  );
}
