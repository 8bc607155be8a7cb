import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Mails from 'lucide-react-native/icons/mails';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '@/components/company/CompanyDetails';
import { IconDisc } from '@/components/shared/Avatar';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { LinkRow } from '@/components/shared/LinkRow';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { Toggle } from '@/components/shared/Toggle';
import { Screen } from '@/components/shell/Screen';
import { colors } from '@/constants/theme';
import { useSession } from '@/context/session';
import { updateCompany } from '@/controllers/company/useCompanySettings';

const pages = [
  { name: 'report', icon: FileText, href: '/settings/report' },
  { name: 'billing', icon: ReceiptEuro, href: '/settings/billing' },
  { name: 'messages', icon: Mails, href: '/messages' },
  { name: 'data', icon: ShieldCheck, href: '/settings/data' },
] as const;

const switches = ['requireSignature', 'shareSiteHistory'] as const;

export function Settings(): ReactNode {
  const { t } = useTranslation('company');
  const { company, server } = useSession();
  const router = useRouter();
  const services = [
    { name: 'emails', icon: Mail, on: server.sendsEmail, missing: 'red' },
    { name: 'texts', icon: MessageSquare, on: server.sendsTexts, missing: 'amber' },
    { name: 'maps', icon: MapIcon, on: server.googleMapsApiKey !== null, missing: 'grey' },
  ] as const;

  return (
    <Screen title={t('title')}>
      <Columns min={380} gap={14}>
        <CompanyDetails />
        <Column gap={14}>
          <Section title={t('inTheField')}>
            {switches.map((name) => (
              <Toggle
                key={name}
                label={t(name)}
                hint={t(`${name}Hint`)}
                value={company[name]}
                onChange={(on) => updateCompany({ [name]: on })}
              />
            ))}
          </Section>
          <Section flush title={t('more')}>
            {pages.map(({ name, icon, href }) => (
              <LinkRow
                key={name}
                icon={icon}
                title={t(name)}
                detail={t(`${name}Hint`)}
                onPress={() => router.push(href)}
              />
            ))}
          </Section>
          <Section flush title={t('server')}>
            {services.map(({ name, icon, on, missing }) => (
              <ListRow
                key={name}
                title={t(name)}
                leading={
                  <IconDisc icon={icon} size={38} fill={colors.cream} ink={colors.orangeText} />
                }
                trailing={
                  <Pill tone={on ? 'green' : missing} label={t(on ? 'setUp' : 'notSetUp')} />
                }
              >
                <Text variant="secondary">{t(`${name}${on ? 'On' : 'Off'}`)}</Text>
              </ListRow>
            ))}
          </Section>
        </Column>
      </Columns>
    </Screen>
  );
}
