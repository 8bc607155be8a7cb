import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/shared/Stack';
import { colors, radii } from '@/constants/theme';
import { useSession } from '@/context/session';
import { destinationsOf } from './destinations';
import { NavLink } from './NavLink';

export function Capsule(): ReactNode {
  const { capsule } = destinationsOf(useSession().user);
  const path = usePathname();
  const current = capsule.find(({ href }) => path.startsWith(href)) ?? capsule.at(-1);
  return (
    <Row role="navigation" gap={4} justify="space-between" style={styles.capsule}>
      {capsule.map((to) => (
        <NavLink
          key={to.href}
          to={to}
          current={to === current}
          iconOnly={to !== current}
          style={[styles.tab, to === current && styles.open]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: { padding: 8, borderRadius: radii.capsule, backgroundColor: colors.night },
  tab: {
    height: 52,
    flexBasis: 52,
    minWidth: 44,
    flexShrink: 1,
    justifyContent: 'center',
    borderColor: colors.nightOutline,
    backgroundColor: colors.nightRaised,
  },
  open: { flexBasis: 'auto', flexGrow: 0.6, flexShrink: 0, paddingHorizontal: 14 },
});
