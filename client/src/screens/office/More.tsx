import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconDisc } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Row } from '@/components/shared/Stack';
import { TitleBand } from '@/components/shared/TitleBand';
import { destinationsOf } from '@/components/shell/destinations';
import { Screen } from '@/components/shell/Screen';
import { colors } from '@/constants/theme';
import { useSession } from '@/context/session';

export function More(): ReactNode {
  const { t } = useTranslation('shell');
  const { user, company } = useSession();
  const router = useRouter();
  return (
    <Screen title={t('more')} maxWidth={720}>
      <Card tight>
        <TitleBand
          tint="cream"
          leading={<Avatar name={user.name} size={48} />}
          title={user.name}
          detail={`${t(user.role)} · ${company.name}`}
        />
      </Card>
      <Card tight gap={0}>
        {destinationsOf(user).more.map(({ name, href, icon, Count }) => (
          <ListRow
            key={href}
            title={t(name)}
            leading={<IconDisc icon={icon} size={38} />}
            onPress={() => router.push(href)}
            trailing={
              <Row>
                {Count && <Count />}
                <ChevronRight size={18} color={colors.muted} />
              </Row>
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
