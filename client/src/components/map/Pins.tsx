import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Text } from '@/components/shared/Text';
import { colors, floatingShadow, radii } from '@/constants/theme';

interface PersonPinProps {
  name: string;
  when: string;
}

export function Pin({
  fill,
  large,
  children,
}: PropsWithChildren<{ fill: string; large?: boolean }>): ReactNode {
  const side = large ? 48 : 36;
  return (
    <View style={[styles.pin, { width: side, height: side, backgroundColor: fill }]}>
      {children}
    </View>
  );
}

export function CountPin({ count }: { count: number }): ReactNode {
  return (
    <Pin large fill={colors.navy}>
      <Text variant="heading" color="white">
        {count}
      </Text>
    </Pin>
  );
}

/** Half the size of a `PersonPin`, for a small map. */
export function SmallPersonPin({ name, when }: PersonPinProps): ReactNode {
  return (
    <View style={styles.smallPerson}>
      <View style={styles.pin}>
        <Avatar name={name} size={26} fill={colors.indigo} />
      </View>
      <Text variant="small" weight="bold" color="white" style={styles.tag}>
        {when}
      </Text>
    </View>
  );
}

export function PersonPin({ name, when }: PersonPinProps): ReactNode {
  return (
    <View style={[styles.pin, styles.person]}>
      <Avatar name={name} size={28} fill={colors.indigo} />
      <Text variant="small" weight="bold" color="white" numberOfLines={1}>
        {when}
      </Text>
    </View>
  );
}

export function PeoplePin({ count }: { count: number }): ReactNode {
  return (
    <View style={[styles.pin, styles.person, styles.people]}>
      <Users size={12} color={colors.white} />
      <Text variant="small" weight="bold" color="white">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 3,
    borderColor: colors.white,
    boxShadow: floatingShadow,
  },
  // Stands above the point, so that it does not hide the job it is at.
  person: {
    marginBottom: 76,
    flexDirection: 'row',
    gap: 6,
    padding: 3,
    paddingRight: 10,
    backgroundColor: colors.night,
  },
  people: {
    gap: 2,
    padding: 1,
    paddingLeft: 5,
    paddingRight: 5,
    borderWidth: 2,
    backgroundColor: colors.indigo,
  },
  smallPerson: { marginBottom: 60, alignItems: 'center' },
  tag: {
    marginTop: -6,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: 7,
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: colors.night,
  },
});
