import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '@/components/shared/Card';
import { CopyButton } from '@/components/shared/CopyButton';
import { Text } from '@/components/shared/Text';

export function RecoveryCodes({ codes }: { codes: string[] }): ReactNode {
  const { t } = useTranslation('access');
  return (
    <>
      <Text>{t('recoveryHint')}</Text>
      <Band tint="cream">
        <Text grow selectable variant="strong" align="center" style={{ lineHeight: 26 }}>
          {codes.join('\n')}
        </Text>
      </Band>
      <CopyButton text={codes.join('\n')} />
    </>
  );
}
