import { builtInTradeNames } from '@aplomb/domain/trades/builtIn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NightForm } from '@/components/access/NightForm';
import { NightScreen } from '@/components/access/NightScreen';
import { RegionFields } from '@/components/company/RegionFields';
import { MultiSelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import { useCompanySetup } from '@/controllers/access/useJoining';
import { useSignInFlow } from '@/controllers/access/useSignIn';
import { useFormats } from '@/i18n/useFormats';

export default function CompanySetup(): ReactNode {
  const { t } = useTranslation(['access', 'company']);
  const { say } = useFormats();
  const flow = useSignInFlow('/team');
  const form = useCompanySetup(flow);
  const trades = Object.entries(builtInTradeNames).map(([value, name]) => ({
    value,
    label: say(name),
  }));
  return (
    <NightScreen title={t('setUpCompany')}>
      <NightForm
        form={form}
        flow={flow}
        heading={t('setUpCompany')}
        submitLabel={t('createCompany')}
      >
        <TextField
          form={form}
          name="company.name"
          autoComplete="organization"
          label={t('company:name')}
        />
        <RegionFields form={form} countryName="company.country" zoneName="company.timeZone" />
        <TextField form={form} name="company.vatNumber" label={t('company:vatNumber')} />
        <MultiSelectField
          form={form}
          name="company.trades"
          options={trades}
          label={t('company:trades')}
          hint={t('company:tradesHint')}
          allLabel={t('company:allTrades')}
        />
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          color="white"
          style={{ marginTop: 12 }}
        >
          {t('yourAccount')}
        </Text>
        <TextField form={form} name="name" autoComplete="name" label={t('yourName')} />
        <TextField form={form} name="email" kind="email" label={t('email')} />
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('password')}
          hint={t('passwordHint')}
        />
      </NightForm>
    </NightScreen>
  );
}
