import type { Rendition } from '@aplomb/domain/files/endpoints';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FileSource, storedFile } from '@/api/storedFile';
import { colors } from '@/constants/theme';
import { keptPictureUri } from '@/offline/keptPictures';

export interface StoredImageProps extends ImageProps {
  fileKey: string;
  size?: Rendition;
  alt: string;
  source?: FileSource | null;
}

/**
 * A picture from the file store or, failing that, the device's small copy of it. It is cached in
 * memory alone, so that erasure leaves no copy.
 */
export function StoredImage({
  fileKey,
  size = 'thumb',
  source = storedFile(fileKey, size),
  ...image
}: StoredImageProps): ReactNode {
  const [failed, setFailed] = useState<{ uri?: string; keptUri: string | null }>();
  const keptUri = failed && failed.uri === source?.uri ? failed.keptUri : undefined;
  if (keptUri === null) {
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
      draggable={false}
      {...image}
      source={keptUri ? { uri: keptUri } : source}
      onError={async () =>
        setFailed({ uri: source?.uri, keptUri: keptUri ? null : await keptPictureUri(fileKey) })
      }
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
