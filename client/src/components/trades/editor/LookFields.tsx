import { tradeColors, tradeIcons } from '@aplomb/domain/trades/trade';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { colors, sizes } from '@/constants/theme';
import type { TradeForm } from '@/controllers/trades/useTradeForm';
import { iconsByName } from '../icons';

const colorNames = Object.keys(tradeColors) as (keyof typeof tradeColors)[];

export function LookFields({ form }: { form: TradeForm }): ReactNode {
  const { t } = useTranslation('tradeLooks');
  const [icon, color] = useWatch({ control: form.control, name: ['icon', 'color'] });
  return (
    <>
      <FieldFrame label={t('icon')}>
        <Row wrap gap={6} role="radiogroup" aria-label={t('icon')}>
          {tradeIcons.map((name) => (
            <Tap
              key={name}
              role="radio"
              aria-checked={name === icon}
              label={t(name)}
              onPress={() => form.setValue('icon', name, { shouldDirty: true })}
            >
              <IconDisc
                icon={iconsByName[name]}
                size={sizes.touch}
                fill={name === icon ? color : colors.page}
                ink={name === icon ? colors.white : colors.muted}
              />
            </Tap>
          ))}
        </Row>
      </FieldFrame>
      <FieldFrame label={t('color')}>
        <Row wrap gap={6} role="radiogroup" aria-label={t('color')}>
          {colorNames.map((name) => {
            const fill = tradeColors[name];
            return (
              <Tap
                key={name}
                role="radio"
                aria-checked={fill === color}
                label={t(name)}
                onPress={() => form.setValue('color', fill, { shouldDirty: true })}
              >
                <IconDisc
                  icon={Check}
                  size={sizes.touch}
                  fill={fill}
                  ink={fill === color ? colors.white : colors.clear}
                />
              </Tap>
            );
          })}
        </Row>
      </FieldFrame>
    </>
  );
}
