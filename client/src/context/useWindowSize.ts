import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

export function useWindowSize(): { phone: boolean; desk: boolean; width: number; height: number } {
  const { width, height } = useWindowDimensions();
  return { phone: width < sizes.tablet, desk: width >= sizes.desk, width, height };
}
