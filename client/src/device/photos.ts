import { fileProblems } from '@aplomb/domain/files/problems';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Media } from '@/offline/record';
import { releaseTemporary } from './keptFiles';

/** Enough to read a rating plate, in about half a megabyte. */
const LONGEST_SIDE = 2048;

async function toSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const scale = LONGEST_SIDE / Math.max(whole.width, whole.height);
  if (scale < 1)
    context.resize({
      width: Math.round(whole.width * scale),
      height: Math.round(whole.height * scale),
    });
  const small = scale < 1 ? await context.renderAsync() : whole;
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  for (const held of new Set([context, whole, small])) held.release();
  return saved.uri;
}

export async function shrinkPhoto(uri: string): Promise<Media> {
  const small = await toSmallJpeg(uri).catch(() => {
    throw fileProblems.damaged();
  });
  releaseTemporary(uri);
  return { uri: small, type: 'image/jpeg' };
}

/** The system's own picker, which needs no permission. */
export async function pickPhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: most,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
