import Constants from 'expo-constants';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Devices } from '@/components/profile/Devices';
import { DetailsSheet, PasswordSheet, TwoFactorSheet } from '@/components/profile/ProfileSheets';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Band, Card, Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { LinkRow } from '@/components/shared/LinkRow';
import { Mark } from '@/components/shared/Mark';
import { Pill } from '@/components/shared/Pill';
import { Segmented } from '@/components/shared/Segmented';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { Screen } from '@/components/shell/Screen';
import { languageOptions } from '@/constants/languages';
import { toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import { signOut, type TwoFactorTask, updateProfile } from '@/controllers/profile/useProfile';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

type SecurityTask = TwoFactorTask | 'changePassword';

export function Profile(): ReactNode {
  const { t } = useTranslation(['profile', 'shell', 'team']);
  const { user, company } = useSession();
  const { language } = useFormats();
  const formatPhone = usePhoneFormat();
  const [sheet, setSheet] = useState<SecurityTask | 'details'>();
  const close = (): void => setSheet(undefined);
  const task = (name: SecurityTask, icon: LucideIcon): ReactNode => (
    <LinkRow icon={icon} title={t(name)} detail={t(`${name}Hint`)} onPress={() => setSheet(name)} />
  );

  return (
    <Screen title={t('title')}>
      <Columns min={380} gap={14}>
        <Column gap={14}>
          <Card gap={16}>
            <Band tint="cream">
              <Avatar name={user.name} size={48} />
              <Column grow gap={0}>
                <Text variant="heading">{user.name}</Text>
                <Text variant="secondary">{t(`shell:${user.role}`)}</Text>
              </Column>
              <Button
                round
                look="white"
                icon={Pencil}
                label={t('editDetails')}
                onPress={() => setSheet('details')}
              />
            </Band>
            <Fact label={t('company')} value={company.name} />
            <Fact label={t('team:email')} value={user.email} />
            <Fact label={t('team:phone')} value={user.phone && formatPhone(user.phone)} />
            <Segmented
              label={t('language')}
              options={languageOptions}
              value={language}
              onChange={(chosen) => updateProfile({ language: chosen }).catch(toastFailure)}
            />
          </Card>
          <Section
            flush
            title={t('security')}
            aside={
              user.twoFactor && <Pill tone="green" icon={ShieldCheck} label={t('twoFactorOn')} />
            }
          >
            {task('changePassword', Lock)}
            {user.twoFactor
              ? task('renewRecoveryCodes', KeyRound)
              : task('startTwoFactor', ShieldCheck)}
            {user.twoFactor && user.role === 'technician' && task('stopTwoFactor', ShieldOff)}
          </Section>
        </Column>
        <Column gap={14}>
          <Devices />
          <Card gap={16}>
            <Row gap={16}>
              <Mark height={52} />
              <Column grow gap={2}>
                <Text variant="heading">
                  {t('version', { version: Constants.expoConfig?.version })}
                </Text>
                <Text variant="small">{t('credits')}</Text>
              </Column>
            </Row>
            <Button
              look="dangerOutline"
              icon={LogOut}
              label={t('signOut')}
              onPress={() => signOut(user)}
            />
          </Card>
        </Column>
      </Columns>
      {sheet === 'details' && <DetailsSheet onClose={close} />}
      {sheet === 'changePassword' && <PasswordSheet onClose={close} />}
      {sheet && sheet !== 'details' && sheet !== 'changePassword' && (
        <TwoFactorSheet task={sheet} onClose={close} />
      )}
    </Screen>
  );
}
