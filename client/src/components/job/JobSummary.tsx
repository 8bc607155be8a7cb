import type { FieldJob } from '@aplomb/domain/field/days';
import { dotted } from '@aplomb/domain/text/dotted';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobStatus } from '@/components/field/JobStatus';
import { SharingSwitch } from '@/components/field/SharingSwitch';
import { LastVisit, SiteLine } from '@/components/field/SiteLine';
import { EmergencyPill } from '@/components/interventions/StatusPill';
import { Band, Card } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { colors } from '@/constants/theme';
import { useTimeOnSite } from '@/controllers/field/useTimeOnSite';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

function Details({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('field');
  const { shortWeekday, time, duration } = useFormats();
  const formatPhone = usePhoneFormat();
  const { site, customer, plannedStart } = job;
  const number = site.contactPhone ?? customer.phone;
  return (
    <Column style={styles.details}>
      {job.priority === 'emergency' && (
        <Row>
          <EmergencyPill />
        </Row>
      )}
      <SiteLine job={job} />
      {site.accessNotes !== '' && (
        <Band tint="cream">
          <KeyRound size={18} color={colors.orangeText} />
          <Column grow>
            <Fact label={t('access')} value={site.accessNotes} />
          </Column>
        </Band>
      )}
      <Columns min={130}>
        {plannedStart && (
          <Fact
            label={t('planned')}
            value={`${shortWeekday(plannedStart)}, ${time(plannedStart)}`}
            detail={duration(job.durationMin)}
          />
        )}
        <Fact
          label={t('contact')}
          value={site.contactName || customer.name}
          detail={number && formatPhone(number)}
        />
      </Columns>
      <Fact label={t('asked')} value={job.description} />
      <Fact label={t('meter')} value={site.gasMeterNumber} />
      <LastVisit job={job} />
    </Column>
  );
}

interface JobSummaryProps {
  job: FieldJob;
  workable: boolean;
  /** It stands above the tabs rather than beside them. */
  stacked: boolean;
}

/** Once on site, the address and notes fold away to leave the screen to the work. */
export function JobSummary({ job, workable, stacked }: JobSummaryProps): ReactNode {
  const { t } = useTranslation('field');
  const { duration } = useFormats();
  const onSiteMin = useTimeOnSite(job);
  const [unfolded, setUnfolded] = useState<boolean | null>(null);
  const open = unfolded ?? (!stacked || !job.arrivedAt);
  const Chevron = open ? ChevronUp : ChevronDown;
  const elapsed = job.status === 'in_progress' ? duration(onSiteMin) : '';
  return (
    <Card tight gap={0}>
      <Tap
        aria-expanded={open}
        accessibilityHint={t('showDetails')}
        onPress={() => setUnfolded(!open)}
      >
        <Band gap={10} tint={job.status === 'scheduled' ? 'page' : 'sky'}>
          <TradeDisc type={job.type} />
          <Column grow gap={0}>
            <Text variant="heading" numberOfLines={open ? undefined : 2}>
              {job.title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {dotted(elapsed, job.customerName)}
            </Text>
            <Row wrap gap={4} style={styles.pills}>
              <JobStatus job={job} />
            </Row>
          </Column>
          <Chevron size={18} color={colors.muted} style={styles.chevron} />
        </Band>
      </Tap>
      <Column gap={0} style={styles.inset}>
        {open && <Details job={job} />}
        {workable && <SharingSwitch job={job} style={styles.sharing} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 4 },
  chevron: { flexShrink: 0 },
  inset: { paddingHorizontal: 8 },
  details: { paddingTop: 12, paddingBottom: 8 },
  sharing: { marginTop: 6, marginBottom: -2 },
});
