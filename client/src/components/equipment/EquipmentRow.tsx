import type { Equipment } from '@aplomb/domain/equipment/equipment';
import { equipmentName } from '@aplomb/domain/equipment/names';
import { dotted } from '@aplomb/domain/text/dotted';
import { dayOf } from '@aplomb/domain/time/calendar';
import Cog from 'lucide-react-native/icons/cog';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';

/** Its children stand beside the row, outside what `onPress` covers. */
export function EquipmentRow({
  piece,
  onPress,
  children,
}: PropsWithChildren<{ piece: Equipment; onPress?(): void }>): ReactNode {
  const { t } = useTranslation('equipment');
  const { language, date, zone } = useFormats();
  const today = dayOf(useNow(), zone);
  const { serial, location, fittedOn, warrantyUntil, archived } = piece;
  const covered = warrantyUntil !== null && warrantyUntil >= today;
  const facts = [
    archived && t('archived'),
    location,
    serial && t('serialShort', { serial }),
    fittedOn && t('fitted', { date: date(fittedOn) }),
  ];
  return (
    <Row gap={4}>
      <Column grow>
        <ListRow
          title={equipmentName(piece, language)}
          detail={dotted(...facts)}
          onPress={onPress}
          leading={
            <IconDisc
              icon={Cog}
              fill={archived ? colors.page : colors.cream}
              ink={archived ? colors.muted : colors.orangeText}
            />
          }
        >
          {warrantyUntil && !archived && (
            <Text variant="small" color={covered ? 'success' : 'muted'}>
              {t(covered ? 'underWarranty' : 'warrantyEnded', { date: date(warrantyUntil) })}
            </Text>
          )}
        </ListRow>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}
