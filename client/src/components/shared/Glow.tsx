import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** The peach light that rises from the foot of every page. */
export function Glow(): ReactNode {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.glow}
    >
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={colors.glow} />
          <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={50} cy={100} rx={95} ry={85} fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
