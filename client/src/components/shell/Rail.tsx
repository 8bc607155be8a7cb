import { Link, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Mark } from '@/components/shared/Mark';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useSession } from '@/context/session';
import { destinationsOf } from './destinations';
import { NavLink } from './NavLink';

export function Rail(): ReactNode {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  const path = usePathname();
  return (
    <Column role="navigation" style={styles.rail}>
      <Row gap={14} style={styles.brand}>
        <Mark height={38} />
        <Text variant="figure" weight="heavy" color="white">
          Aplomb
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {destinationsOf(user).rail.map((to) => (
          <NavLink key={to.href} to={to} current={path.startsWith(to.href)} style={styles.link} />
        ))}
      </ScrollView>
      <Link asChild href="/profile">
        <Tap role="link" label={`${t('profile')}: ${user.name}`} style={styles.person}>
          <Avatar name={user.name} size={38} fill={colors.indigo} />
          <Column grow gap={0}>
            <Text variant="secondary" weight="bold" color="white" numberOfLines={1}>
              {user.name}
            </Text>
            <Text variant="small" color="nightText">
              {t(user.role)}
            </Text>
          </Column>
        </Tap>
      </Link>
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: sizes.rail,
    margin: 14,
    marginRight: 0,
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
  brand: { paddingLeft: 20, paddingTop: 12 },
  links: { gap: 4, padding: 4 },
  link: { minHeight: 46, paddingLeft: 14, paddingRight: 8 },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: 4,
    padding: 6,
    borderRadius: radii.capsule,
    backgroundColor: colors.nightRaised,
  },
});
