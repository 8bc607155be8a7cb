import { equipmentName } from '@aplomb/domain/equipment/names';
import type { Story } from '@aplomb/domain/history/story';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Contact from 'lucide-react-native/icons/contact';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrades } from '@/api/trades';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { LinkRow } from '@/components/shared/LinkRow';
import { Column } from '@/components/shared/Stack';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

export function RecordDetails({ story: { job, formerName } }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const router = useRouter();
  const { date, dateTime, duration, language } = useFormats();
  const formatPhone = usePhoneFormat();
  const { tradeName, jobTypeName } = useTrades();
  const { customer, site, technicianId, technicianName, plannedStart, dueBy } = job;
  return (
    <Section flush title={t('details')}>
      <LinkRow
        icon={Contact}
        title={customer.name}
        onPress={() => router.push(`/customers/${customer.id}`)}
        detail={dotted(
          formerName && t('formerName', { name: formerName }),
          customer.phone && formatPhone(customer.phone),
          customer.email,
        )}
      />
      <LinkRow
        icon={MapPin}
        title={site.address}
        detail={t('siteHistory')}
        onPress={() => router.push(`/history/site/${site.id}`)}
      />
      {technicianName !== null && (
        <LinkRow
          icon={HardHat}
          title={technicianName}
          detail={t('technician')}
          onPress={() => router.push({ pathname: '/history', params: { technicianId } })}
        />
      )}
      {job.equipment
        .filter(({ linked }) => linked)
        .map((piece) => (
          <LinkRow
            key={piece.id}
            icon={Cog}
            title={equipmentName(piece, language)}
            detail={dotted(piece.location, piece.serial)}
            onPress={() => router.push(`/history/equipment/${piece.id}`)}
          />
        ))}
      <Column style={styles.facts}>
        <Columns min={140}>
          <Fact
            label={t('trade')}
            value={tradeName(job.type)}
            detail={job.jobTypes.map(jobTypeName).join(', ')}
          />
          {plannedStart && (
            <Fact
              label={t('planned')}
              value={dateTime(plannedStart)}
              detail={duration(job.durationMin)}
            />
          )}
          {dueBy && <Fact label={t('dueBy')} value={date(dueBy)} />}
        </Columns>
        <Fact label={t('asked')} value={job.description} />
        <Fact label={t('orderReference')} value={job.orderReference} />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ facts: { padding: 12 } });
