import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glow } from '@/components/shared/Glow';
import { Scroller } from '@/components/shared/Scroller';
import { Column } from '@/components/shared/Stack';
import { colors, sizes } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { usePageTitle } from '@/device/Pages';
import { Capsule } from './Capsule';
import { Rail } from './Rail';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';

interface ScreenProps extends HeaderProps {
  /** The content fills the window and scrolls by itself, as long lists and the calendar do. */
  fixed?: boolean;
  /** Keeps a column of text or fields readable on a wide window. */
  maxWidth?: number;
  /** Floats at the foot of the screen, in place of the capsule. */
  dock?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Every signed-in screen: glow, navigation, header, safe areas and the keyboard, solved once. */
export function Screen({
  fixed,
  maxWidth,
  dock,
  scrollRef,
  children,
  ...header
}: PropsWithChildren<ScreenProps>): ReactNode {
  usePageTitle(header.title);
  const insets = useSafeAreaInsets();
  const { desk } = useWindowSize();
  const [footHeight, setFootHeight] = useState(68);

  const foot = dock || (!desk && !header.back && <Capsule />);
  const margin = Math.max(insets.bottom, 14);
  const column = [styles.column, { maxWidth }];
  const content = [column, { paddingBottom: margin + (foot ? footHeight + 12 : 0) }];
  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <StatusBar style="dark" />
      <Glow />
      {desk && <Rail />}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.main}>
        <View style={[column, styles.header, { paddingTop: insets.top + 16 }]}>
          <ScreenHeader {...header} />
        </View>
        {fixed ? (
          <Column grow style={content}>
            {children}
          </Column>
        ) : (
          <Scroller ref={scrollRef} contentContainerStyle={content}>
            {children}
          </Scroller>
        )}
        {foot && (
          <View
            style={[styles.foot, { bottom: margin }]}
            onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
          >
            {foot}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1, minWidth: 0 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: sizes.gutter },
  header: { paddingBottom: 14 },
  foot: {
    position: 'absolute',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: 12,
  },
});
