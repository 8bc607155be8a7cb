import type { FieldJob } from '@aplomb/domain/field/days';
import { allowsSharing } from '@aplomb/domain/presence/sharing';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Column, Row, type StackProps } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { Toggle } from '@/components/shared/Toggle';
import { colors } from '@/constants/theme';
import { useNow } from '@/context/useNow';
import { useBreak } from '@/controllers/field/useBreak';
import { useSharing } from '@/controllers/field/useSharing';
import { openSettings } from '@/device/otherApps';

export function SharingSwitch({
  job,
  style,
}: { job: FieldJob } & Pick<StackProps, 'style'>): ReactNode {
  const { t } = useTranslation(['field', 'captures']);
  const { on, unavailable, switchTo } = useSharing(job.id);
  const { running: paused } = useBreak();
  const now = useNow();
  if (!allowsSharing(job, now)) return null;

  const blocked = on && unavailable;
  const shared = on && !unavailable;
  const whyNot = blocked ? t('sharingUnavailable') : t(paused ? 'sharingPaused' : 'sharingOffHint');
  return (
    <Row gap={10} style={style}>
      {shared ? (
        <MapPinCheck size={20} color={colors.success} />
      ) : (
        <MapPinOff size={20} color={colors.muted} />
      )}
      <Column grow gap={0}>
        <Text variant="secondary" weight="semibold" color={shared ? 'success' : 'body'}>
          {blocked ? t('positionUnavailable') : t(on ? 'sharingOn' : 'sharingOff')}
        </Text>
        <Text variant="small">{shared ? t('sharingOnHint') : whyNot}</Text>
      </Column>
      {blocked && openSettings && (
        <Button
          round
          look="soft"
          icon={Settings}
          label={t('captures:openSettings')}
          onPress={openSettings}
        />
      )}
      {!paused && <Toggle bare label={t('sharePosition')} value={on} onChange={switchTo} />}
    </Row>
  );
}
