import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { sectionsReplace } from '@/device/Pages';
import type { Destination } from './destinations';

interface NavLinkProps {
  to: Destination;
  current: boolean;
  iconOnly?: boolean;
  style: StyleProp<ViewStyle>;
}

export function NavLink({
  to: { name, href, icon: Icon, Count },
  current,
  iconOnly,
  style,
}: NavLinkProps): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <Link asChild href={href} replace={sectionsReplace}>
      <Tap
        role="link"
        label={t(name)}
        aria-current={current ? 'page' : undefined}
        style={StyleSheet.flatten([styles.link, style, current && styles.current])}
      >
        <Icon size={19} color={current ? colors.accent : colors.nightText} />
        {!iconOnly && (
          <Text
            variant="strong"
            numberOfLines={1}
            color={current ? 'white' : 'nightText'}
            style={styles.name}
          >
            {t(name)}
          </Text>
        )}
        {Count && <Count />}
      </Tap>
    </Link>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.nightRaised },
  name: { flexShrink: 1 },
});
