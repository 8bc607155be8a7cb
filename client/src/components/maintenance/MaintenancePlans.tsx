import { maintenanceEndpoints } from '@aplomb/domain/maintenance/endpoints';
import { HORIZON_DAYS, type MaintenancePlan } from '@aplomb/domain/maintenance/plan';
import { dotted } from '@aplomb/domain/text/dotted';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoteList } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { SectionNote } from '@/components/trades/SectionNote';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useWindowSize } from '@/context/useWindowSize';
import { useFormats } from '@/i18n/useFormats';
import { PlanSheet } from './PlanSheet';

function PlanRow({
  plan,
  withPlace,
  onPress,
}: {
  plan: MaintenancePlan;
  withPlace: boolean;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('maintenance');
  const { date } = useFormats();
  const { jobType, jobTypeName } = useTrades();
  const wide = useWindowSize().desk && withPlace;
  const interval = t(plan.unit, { count: plan.every });
  const booking =
    plan.technicianName && t('bookedWith', { name: plan.technicianName, time: plan.time });
  const next = plan.nextDueOn ? (
    <Pill tone="blue" icon={CalendarClock} label={t('next', { date: date(plan.nextDueOn) })} />
  ) : (
    <Pill tone="amber" label={t(plan.active ? 'stopped' : 'paused')} />
  );
  return (
    <ListRow
      title={jobTypeName(plan.jobType)}
      detail={withPlace && `${plan.customerName} · ${plan.siteAddress}`}
      leading={<TradeDisc type={jobType(plan.jobType)?.trade ?? ''} />}
      onPress={onPress}
      trailing={
        wide && (
          <Row gap={6}>
            {booking && <Pill icon={User} label={booking} />}
            <Pill icon={Repeat} label={interval} />
            {next}
          </Row>
        )
      }
    >
      {!wide && (
        <>
          <Text variant="secondary" color="body">
            {dotted(interval, booking)}
          </Text>
          <Row style={styles.below}>{next}</Row>
        </>
      )}
    </ListRow>
  );
}

/** The maintenance plans of one site, or of the whole firm. */
export function MaintenancePlans({ siteId }: { siteId?: string }): ReactNode {
  const { t } = useTranslation('maintenance');
  const plans = useRemoteList(maintenanceEndpoints.list, { siteId });
  const [editing, setEditing] = useState<{ plan?: MaintenancePlan } | null>(null);
  return (
    <Section
      flush
      title={t('title')}
      aside={
        siteId && (
          <Button round look="link" icon={Plus} label={t('add')} onPress={() => setEditing({})} />
        )
      }
    >
      <Loaded remote={plans} rows={2}>
        {(items) => items.length === 0 && <SectionNote text={t('none', { days: HORIZON_DAYS })} />}
      </Loaded>
      {plans.data?.map((plan) => (
        <PlanRow
          key={plan.id}
          plan={plan}
          withPlace={!siteId}
          onPress={() => setEditing({ plan })}
        />
      ))}
      {plans.hasMore && <Button look="link" label={t('more')} onPress={plans.loadMore} />}
      {editing && <PlanSheet {...editing} siteId={siteId} onClose={() => setEditing(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ below: { marginTop: 5 } });
