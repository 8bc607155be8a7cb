import type { Situation } from '@aplomb/domain/planning/plan';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobPanel } from '@/components/planning/JobPanel';
import { PlanningDialogs } from '@/components/planning/PlanningDialogs';
import { PlanningTools } from '@/components/planning/PlanningTools';
import { ToPlanList } from '@/components/planning/ToPlanList';
import { useCalendarChunk } from '@/components/planning/useCalendarChunk';
import { Button } from '@/components/shared/Button';
import { Card, SectionHeading } from '@/components/shared/Card';
import { Scroller } from '@/components/shared/Scroller';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { OutOfDate } from '@/components/shell/OutOfDate';
import { Screen } from '@/components/shell/Screen';
import { radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { usePlanning } from '@/controllers/planning/usePlanning';

export function Planning(): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const planning = usePlanning();
  const { address, show, toPlan } = planning;
  const { desk, width } = useWindowSize();
  const router = useRouter();
  const chunk = useCalendarChunk();

  const calendar = (situation: Situation): ReactNode => {
    if (planning.wholeCrew.length === 0) {
      return (
        <EmptyState icon={CalendarDays} title={t('noCrew')} hint={t('noCrewHint')}>
          <Button label={t('goToTeam')} onPress={() => router.push('/team')} />
        </EmptyState>
      );
    }
    if (situation.crew.length === 0)
      return (
        <EmptyState icon={Funnel} title={t('common:noMatch')} hint={t('common:noMatchHint')} />
      );
    return (
      <Loaded remote={chunk} rows={8}>
        {({ Calendar }) => (
          <Calendar
            situation={situation}
            days={planning.days}
            trade={address.trade}
            selectedId={address.job}
            actions={planning.blockActions}
            proposal={planning.selected.moves[0] ?? null}
            onDrop={planning.drop}
            onHold={(job) => show({ kind: 'menu', job })}
            onEmptySlot={(seed) => show({ kind: 'new', seed })}
            onPerson={(id) => show({ kind: 'person', id })}
          />
        )}
      </Loaded>
    );
  };

  return (
    <Screen
      fixed
      title={t('title')}
      tools={<PlanningTools planning={planning} />}
      actions={
        <Button round={width < 1240} icon={Plus} label={t('newJob')} onPress={planning.startNew} />
      }
    >
      <Row grow gap={14} align="stretch">
        <Column grow>
          {planning.situation.data && <OutOfDate />}
          <Loaded remote={planning.situation} rows={8}>
            {calendar}
          </Loaded>
        </Column>
        {desk && (
          <Scroller
            key={address.job}
            gap={14}
            style={styles.side}
            contentContainerStyle={styles.fill}
          >
            {address.job && (
              <Card style={styles.panel}>
                <JobPanel planning={planning} />
              </Card>
            )}
            <Card tight style={styles.fill}>
              <SectionHeading
                title={t('toPlan')}
                aside={toPlan.data && `${toPlan.data.length}${toPlan.hasMore ? '+' : ''}`}
              />
              <ToPlanList planning={planning} />
            </Card>
          </Scroller>
        )}
      </Row>
      <PlanningDialogs planning={planning} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: 310, borderRadius: radii.card },
  fill: { flexGrow: 1 },
  panel: { paddingTop: 8, paddingHorizontal: 14 },
});
