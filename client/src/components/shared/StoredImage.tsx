import type { Rendition } from '@aplomb/domain/files/endpoints';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { storedFile } from '@/api/storedFile';
import { colors } from '@/constants/theme';

/** A picture from the file store. It is cached in memory alone, so that erasure leaves no copy. */
export function StoredImage({
  fileKey,
  size = 'thumb',
  ...image
}: ImageProps & { fileKey: string; size?: Rendition; alt: string }): ReactNode {
  const [unreachable, setUnreachable] = useState<string>();
  if (unreachable === fileKey) {
    return (
      <View style={[image.style, styles.missing]}>
        <ImageOff size={22} color={colors.muted} />
      </View>
    );
  }
  return (
    <Image
      cachePolicy="memory"
      accessibilityLabel={image.alt}
      {...image}
      source={storedFile(fileKey, size)}
      onError={() => setUnreachable(fileKey)}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
