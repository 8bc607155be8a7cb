import type { ImportReport } from '@aplomb/domain/customers/import';
import { dotted } from '@aplomb/domain/text/dotted';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

export function ImportSample({ sample }: Pick<ImportReport, 'sample'>): ReactNode {
  const { t } = useTranslation('customerImport');
  const formatPhone = usePhoneFormat();
  if (sample.length === 0) return null;
  return (
    <Section flush title={t('sample')}>
      {sample.map(({ name, phone, email, billingAddress }, index) => (
        <ListRow key={index} title={name} detail={billingAddress} leading={<Avatar name={name} />}>
          <Text variant="secondary">{dotted(phone && formatPhone(phone), email)}</Text>
        </ListRow>
      ))}
    </Section>
  );
}
