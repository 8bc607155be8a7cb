import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { privacyEndpoints } from '@aplomb/domain/privacy/endpoints';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { CustomerFinder } from '@/components/interventions/editor/CustomerFinder';
import { CustomerRequest } from '@/components/privacy/CustomerRequest';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { Screen } from '@/components/shell/Screen';
import { useSession } from '@/context/session';
import { useAddressState } from '@/controllers/shared/useAddressState';
import { saveDownload } from '@/device/documents';

export function DataAndPrivacy(): ReactNode {
  const { t } = useTranslation('privacy');
  const { company } = useSession();
  const [{ customer: id }, setAddress] = useAddressState<'customer'>();
  const customer = useRemote(customerEndpoints.read, id ? { id } : null);
  return (
    <Screen title={t('title')} back="/settings">
      <Columns min={380} gap={14}>
        <Section title={t('request')}>
          {id ? (
            <Loaded remote={customer}>
              {(loaded) => (
                <CustomerRequest
                  key={id}
                  customer={loaded}
                  onClose={() => setAddress({ customer: undefined })}
                />
              )}
            </Loaded>
          ) : (
            <>
              <Text>{t('requestHint')}</Text>
              <CustomerFinder onPick={(picked) => setAddress({ customer: picked.id })} />
            </>
          )}
        </Section>
        <Column gap={14}>
          <Section title={t('company')}>
            <Text>{t('companyHint')}</Text>
            <Button
              look="outline"
              icon={Download}
              label={t('exportAll')}
              onPress={() =>
                saveDownload(privacyEndpoints.exportCompany, {}, `${company.name}.zip`)
              }
            />
          </Section>
          <Section title={t('staff')}>
            <Text>{t('staffHint')}</Text>
          </Section>
        </Column>
      </Columns>
    </Screen>
  );
}
