import type { FieldJob } from '@aplomb/domain/field/days';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrades } from '@/api/trades';
import { JobStatus } from '@/components/field/JobStatus';
import { NextStep } from '@/components/field/NextStep';
import { SharingSwitch } from '@/components/field/SharingSwitch';
import { LastVisit, SiteLine } from '@/components/field/SiteLine';
import { EmergencyPill } from '@/components/interventions/StatusPill';
import { Button } from '@/components/shared/Button';
import { Band, Card } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { colors } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { SHORT_WINDOW } from '@/controllers/field/useJobParts';
import { useFormats } from '@/i18n/useFormats';

/** A job that is up next, with its action. On a short phone, that comes before the address. */
export function JobCard({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('field');
  const router = useRouter();
  const { time } = useFormats();
  const { tradeName } = useTrades();
  const short = useWindowSize().height < SHORT_WINDOW;
  const emergency = job.priority === 'emergency';
  const start = job.plannedStart ?? job.createdAt;
  const open = (): void => router.push(`/jobs/${job.id}`);

  const action =
    job.status === 'in_progress' ? (
      <Button large icon={Wrench} label={t('continueJob')} onPress={open} />
    ) : (
      <NextStep job={job} onArrived={open} />
    );
  return (
    <Card style={emergency && styles.emergency}>
      <Row wrap>
        {emergency && <EmergencyPill />}
        <Text weight="bold" color="strong" style={styles.hours}>
          {time(start)} – {time(addMinutes(start, job.durationMin))}
        </Text>
        <JobStatus job={job} />
      </Row>
      <Tap role="link" onPress={open}>
        <Band>
          <TradeDisc type={job.type} />
          <Column grow gap={0}>
            <Text variant="heading" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="secondary">{dotted(tradeName(job.type), job.number)}</Text>
          </Column>
          <ChevronRight size={18} color={colors.muted} />
        </Band>
      </Tap>
      {short && action}
      <SiteLine job={job} />
      <LastVisit job={job} />
      {!short && action}
      <SharingSwitch job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  emergency: { borderWidth: 2, borderColor: colors.danger, padding: 14 },
  hours: { flexGrow: 1 },
});
