import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { markPaths } from '@/constants/mark';
import { colors } from '@/constants/theme';

export function Mark({ height }: { height: number }): ReactNode {
  return (
    <Svg aria-hidden width={height * 0.6} height={height} viewBox="0 0 60 100">
      <Path d={markPaths.join('')} fill={colors.accent} />
    </Svg>
  );
}
