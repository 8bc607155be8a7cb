import { inboxEndpoints } from '@aplomb/domain/notifications/endpoints';
import { usePathname, useRouter } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';

export function Bell(): ReactNode {
  const { t } = useTranslation('shell');
  const router = useRouter();
  const { data: unread } = useRemote(inboxEndpoints.list, { unread: true, limit: 9 });
  const count = unread?.items.length ?? 0;
  if (usePathname() === '/inbox') return null;
  return (
    <View>
      <Button
        round
        look="white"
        icon={BellIcon}
        label={count > 0 ? t('inboxUnread', { count }) : t('inbox')}
        onPress={() => router.navigate('/inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="white" align="center">
            {count}
            {unread?.nextCursor ? '+' : ''}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.capsule,
    backgroundColor: colors.orange,
    pointerEvents: 'none',
  },
});
