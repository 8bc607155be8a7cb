import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { EmergencyPill, StatusPill } from '@/components/interventions/StatusPill';
import type { Marker } from '@/components/map/camera';
import { jobMarkers } from '@/components/map/jobMarkers';
import { JobSummary } from '@/components/map/JobSummary';
import { MapView } from '@/components/map/MapView';
import { PersonNowRow } from '@/components/map/PersonNowRow';
import { PersonPin, SmallPersonPin } from '@/components/map/Pins';
import { Button } from '@/components/shared/Button';
import { Card, Section, SectionHeading } from '@/components/shared/Card';
import { ChipRow } from '@/components/shared/Chips';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { EmptyState, ErrorState, Loaded } from '@/components/shared/States';
import { OutOfDate } from '@/components/shell/OutOfDate';
import { Screen } from '@/components/shell/Screen';
import { MapWithList } from '@/components/map/MapWithList';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useWindowSize } from '@/context/useWindowSize';
import { useLiveMap } from '@/controllers/map/useLiveMap';
import { useFormats } from '@/i18n/useFormats';

const legend = ['scheduled', 'en_route', 'in_progress', 'completed'] as const;

export function LiveMap(): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { now, pins, team, selectedId, select } = useLiveMap();
  const jobs = pins.data ?? [];
  const { ago, time, language } = useFormats();
  const { desk } = useWindowSize();
  const router = useRouter();

  const people = (team.data ?? []).flatMap(({ person: { id, name }, fix }): Marker[] => {
    if (!fix) return [];
    const when = ago(fix.at, now);
    return [
      {
        ...fix,
        id,
        label: `${name}, ${when}`,
        face: desk ? (
          <PersonPin name={name} when={when} />
        ) : (
          <SmallPersonPin name={name} when={time(fix.at)} />
        ),
        mergesWith: id === selectedId ? undefined : 'people',
        onPress: () => select(id),
      },
    ];
  });
  const unplaced = jobs.filter(({ lat }) => lat === null);

  const member = team.data?.find(({ person }) => person.id === selectedId);
  const job = member?.job ?? jobs.find(({ id }) => id === selectedId);
  const title = member?.person.name ?? job?.number;
  const summary = (
    <>
      {member && <PersonNowRow {...member} now={now} />}
      {job && <JobSummary job={job} onOpen={() => router.push(`/history/${job.id}`)} />}
      {member?.person.phone && (
        <Button
          look="outline"
          icon={Phone}
          label={t('call')}
          onPress={() => Linking.openURL(`tel:${member.person.phone}`)}
        />
      )}
    </>
  );

  const key = (
    <ChipRow>
      {legend.map((status) => (
        <StatusPill key={status} status={status} />
      ))}
      <EmergencyPill />
    </ChipRow>
  );
  return (
    <Screen fixed title={t('title')} tools={key}>
      {team.data && <OutOfDate />}
      <MapWithList
        map={
          pins.error && !pins.data ? (
            <ErrorState error={pins.error} retry={pins.refetch} />
          ) : (
            <MapView
              loading={!pins.data}
              markers={[...jobMarkers(jobs, language, selectedId, select), ...people]}
            />
          )
        }
      >
        {desk && title && (
          <Section
            title={title}
            aside={
              <Button
                round
                look="quiet"
                icon={X}
                label={t('common:close')}
                onPress={() => select(undefined)}
              />
            }
          >
            {summary}
          </Section>
        )}
        <Card tight gap={2} style={styles.fill}>
          <SectionHeading title={t('teamNow')} />
          <Loaded remote={team}>
            {(members) =>
              members.map((each) => (
                <PersonNowRow
                  key={each.person.id}
                  {...each}
                  now={now}
                  onPress={() => select(each.person.id)}
                />
              ))
            }
          </Loaded>
          {team.data?.length === 0 && (
            <EmptyState icon={Users} title={t('noTeam')} hint={t('noTeamHint')} />
          )}
          {unplaced.length > 0 && <SectionHeading title={t('unplaced')} aside={unplaced.length} />}
          {unplaced.map((each) => (
            <ListRow
              key={each.id}
              title={each.title}
              detail={each.siteAddress}
              leading={<TradeDisc type={each.type} />}
              onPress={() => select(each.id)}
            />
          ))}
        </Card>
      </MapWithList>
      {!desk && title && (
        <Sheet title={title} onClose={() => select(undefined)}>
          {summary}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
