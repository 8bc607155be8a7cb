import { MAX_IMAGE_PIXELS, type Rendition } from '@aplomb/domain/files/endpoints';
import { fileProblems } from '@aplomb/domain/files/problems';
import sharp from 'sharp';

export interface Renditions extends Record<Rendition, Buffer> {
  width: number;
  height: number;
}

// No picture is read twice, so the cache would only hold memory.
sharp.cache(false);

const PRINT_PX = 1100;
const THUMB_PX = 420;
const within = (size: number) =>
  ({ width: size, height: size, fit: 'inside', withoutEnlargement: true }) as const;

/** Upright copies with no metadata, so no GPS tag. They are JPEG unless the picture is see-through. */
export async function makeRenditions(original: Buffer): Promise<Renditions> {
  try {
    const { data, info } = await sharp(original, {
      limitInputPixels: MAX_IMAGE_PIXELS,
      failOn: 'error',
    })
      .autoOrient()
      .resize(within(PRINT_PX))
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const pixels = sharp(data, { raw: { width, height, channels } });
    const seeThrough = channels === 4 && !(await pixels.stats()).isOpaque;
    const encoded = seeThrough ? pixels.png() : pixels.jpeg({ quality: 74 });
    const [print, thumb] = await Promise.all([
      encoded.clone().toBuffer(),
      encoded.clone().resize(within(THUMB_PX)).toBuffer(),
    ]);
    return { print, thumb, width, height };
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? fileProblems.tooManyPixels()
      : fileProblems.damaged();
  }
}
