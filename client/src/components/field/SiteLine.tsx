import { distanceKm, pointAt } from '@aplomb/domain/addresses/place';
import type { FieldJob } from '@aplomb/domain/field/days';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, sizes } from '@/constants/theme';
import { toastFailure } from '@/context/feedback';
import { dial, openNavigation } from '@/device/otherApps';
import { useFormats } from '@/i18n/useFormats';
import { usePositionState } from '@/offline/positions';

/** The address, which opens navigation, and the button that calls whoever is there. */
export function SiteLine({ job: { site, customer, status } }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('field');
  const { number } = useFormats();
  const here = usePositionState((state) => state.latest);
  const there = pointAt(site.lat, site.lng);
  const away =
    status === 'en_route' && here && there ? ` · ${number(distanceKm(here, there), 1)} km` : '';
  const phone = site.contactPhone ?? customer.phone;
  const name = (site.contactPhone && site.contactName) || customer.name;
  return (
    <Row>
      <Tap
        role="link"
        label={t('navigateTo', { address: site.address })}
        onPress={() => openNavigation(site).catch(toastFailure)}
        style={styles.address}
      >
        <MapPin size={20} color={colors.orangeText} />
        <Column grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {customer.name}
          </Text>
          <Text variant="secondary">
            {site.address}
            {away}
          </Text>
        </Column>
      </Tap>
      {phone && (
        <Button
          round
          look="soft"
          icon={Phone}
          label={t('call', { name })}
          onPress={() => dial(phone)}
        />
      )}
    </Row>
  );
}

/** What was said at the site's last visit. It leads to all the others. */
export function LastVisit({ job: { id, lastVisit, status } }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('field');
  const { date } = useFormats();
  const router = useRouter();
  if (!lastVisit || status === 'completed') return null;
  return (
    <Tap role="link" onPress={() => router.push(`/jobs/${id}/site`)}>
      <Band tint="page" gap={10}>
        <History size={16} color={colors.body} />
        <Text grow variant="secondary" color="body" numberOfLines={2}>
          <Text variant="inline" weight="bold">
            {t('lastVisit', { day: date(lastVisit.completedAt) })}
          </Text>{' '}
          {lastVisit.summary}
        </Text>
        <ChevronRight size={16} color={colors.muted} />
      </Band>
    </Tap>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
