import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { colors, floatingShadow, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { Layer } from './Layer';
import { Scroller } from './Scroller';
import { Sheet } from './Sheet';

interface PopoverProps {
  title: string;
  minWidth?: number;
  trigger(open: () => void): ReactNode;
  children(close: () => void): ReactNode;
}

const MARGIN = 12;
const MAX_HEIGHT = 420;

/** Choices that open beside their control on a desk, and as a sheet on a phone. */
export function Popover({ title, minWidth = 260, trigger, children }: PopoverProps): ReactNode {
  const window = useWindowSize();
  const [control, setControl] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const close = (): void => setAnchor(null);
  const open = (): void => {
    if (window.phone) setAnchor({ x: 0, y: 0, width: 0, height: 0 });
    else control?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  };

  const placeAt = ({ x, y, ...size }: LayoutRectangle): object => {
    const width = Math.max(size.width, minWidth);
    const left = Math.max(MARGIN, Math.min(x, window.width - width - MARGIN));
    const below = window.height - y - size.height;
    const side =
      below > MAX_HEIGHT || below > y
        ? { top: y + size.height + 4 }
        : { bottom: window.height - y + 4 };
    return { ...side, left, width, maxHeight: Math.min(MAX_HEIGHT, Math.max(below, y) - MARGIN) };
  };

  return (
    <View ref={setControl} collapsable={false}>
      {trigger(open)}
      {anchor && window.phone && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
      {anchor && !window.phone && (
        <Layer label={title} onClose={close}>
          <Scroller
            gap={8}
            style={[styles.popover, placeAt(anchor)]}
            contentContainerStyle={styles.content}
          >
            {children(close)}
          </Scroller>
        </Layer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    borderRadius: radii.band,
    backgroundColor: colors.white,
    boxShadow: floatingShadow,
    outlineWidth: 0,
  },
  content: { padding: 8 },
});
