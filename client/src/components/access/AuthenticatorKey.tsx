import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';

export function AuthenticatorKey({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('access');
  const { data, size } = encode(uri, { border: 2 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  const key = new URL(uri).searchParams
    .get('secret')
    ?.match(/.{1,4}/g)
    ?.join(' ');
  return (
    <Card gap={4} align="center">
      <Svg
        role="img"
        aria-label={t('qrCode')}
        width={190}
        height={190}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Path d={squares.join('')} fill={colors.night} />
      </Svg>
      <Text variant="label">{t('typeKey')}</Text>
      <Text testID="authenticator-key" variant="strong" align="center" selectable>
        {key}
      </Text>
    </Card>
  );
}
