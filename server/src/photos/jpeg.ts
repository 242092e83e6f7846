import sharp from 'sharp';
import { ValidationError } from '../http/errors.js';

const MAX_PHOTO_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 400;
const THUMBNAIL_QUALITY = 70;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No image is processed twice, so the cache of libvips would only keep past uploads in memory.
sharp.cache(false);

export function throwInvalidJpeg(): never {
  const message = 'Expected a JPEG image with Content-Type image/jpeg';
  throw new ValidationError([{ path: 'body', code: 'invalid_format', message }]);
}

/** Returns the size in pixels, or throws a `ValidationError` if `content` is not an allowed JPEG. */
export async function parseJpegSize(content: Buffer): Promise<{ width: number; height: number }> {
  // sharp picks its decoder by signature, so this check keeps uploads away from the other decoders.
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throwInvalidJpeg();
  }
  const metadata = await sharp(content).metadata().catch(throwInvalidJpeg);
  const { width, height } = metadata.autoOrient;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    const message = `${width}x${height} exceeds ${MAX_PHOTO_EDGE_PX} px on the long edge`;
    throw new ValidationError([{ path: 'body', code: 'too_big', message }]);
  }
  return { width, height };
}

/** Returns `jpeg` itself if none of its pixel data can be decoded. */
export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  // An upload is checked by its header only, so damaged pixel data must still give a thumbnail.
  return sharp(jpeg, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(() => jpeg);
}
