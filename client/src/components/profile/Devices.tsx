import { type Device, profileEndpoints } from '@aplomb/domain/access/profile';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Loaded } from '@/components/shared/States';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

export function Devices(): ReactNode {
  const { t } = useTranslation('profile');
  const { dateTime } = useFormats();
  const devices = useRemote(profileEndpoints.devices, {});
  const row = ({ id, browser, createdAt, current }: Device): ReactNode => (
    <ListRow
      key={id}
      title={browser || t('phoneApp')}
      detail={t('since', { when: dateTime(createdAt) })}
      leading={
        <IconDisc
          icon={browser ? Monitor : Smartphone}
          size={38}
          fill={colors.cream}
          ink={colors.orangeText}
        />
      }
      trailing={
        current ? (
          <Pill tone="blue" label={t('thisDevice')} />
        ) : (
          <Button
            round
            look="soft"
            icon={LogOut}
            label={t('signOutDevice')}
            onPress={() => change(profileEndpoints.signOutDevice, { id })}
          />
        )
      }
    />
  );
  return (
    <Section flush title={t('devices')}>
      <Loaded remote={devices} rows={1}>
        {({ items }) => items.map(row)}
      </Loaded>
    </Section>
  );
}
