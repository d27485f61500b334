import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pictureSizes, type PictureSize } from '@hometown-tax/contract';
import type { Sharp } from 'sharp';
import { problem } from './problems';
import { writeDurably } from './writeDurably';

export interface PictureStore {
  /** Stores an upload at every size. Its id comes from its content, so what a path serves never changes. */
  add(upload: Buffer): Promise<string>;
  /** Stores `original` at one size. */
  put(id: string, size: PictureSize, original: Buffer): Promise<void>;
  has(id: string, size: PictureSize): boolean;
  read(id: string, size: PictureSize): Promise<Buffer>;
}

/** A list shows two squares across a phone; the detail fills its width. */
export const sides: Record<PictureSize, number> = { list: 400, detail: 1080 };
const MAX_PIXELS = 50_000_000;
const acceptedFormats = ['jpeg', 'png', 'webp'];

const unreadablePicture = problem(422, 'unreadable_picture', {
  ja: '画像を読み込めません。5,000万画素までの JPEG・PNG・WebP を選んでください。',
  en: 'This picture cannot be read. Choose a JPEG, PNG or WebP of up to 50 megapixels.',
});

/** Loaded on first use, since a server that only serves stored pictures never needs its memory. */
async function openImage(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
}

/** Re-encoding also drops the camera's metadata, such as where the picture was taken. */
async function resized(bytes: Buffer, size: PictureSize): Promise<Buffer> {
  const image = await openImage(bytes);
  if (!acceptedFormats.includes((await image.metadata()).format)) throw unreadablePicture();
  return image
    .resize(sides[size], sides[size], { fit: size === 'list' ? 'cover' : 'inside', withoutEnlargement: true })
    .webp({ quality: 80, effort: 2 })
    .toBuffer();
}

export function openPictureStore(dataDir: string): PictureStore {
  const fileOf = (id: string, size: PictureSize): string =>
    join(dataDir, 'pictures', id.slice(0, 2), `${id}-${size}.webp`);
  const put: PictureStore['put'] = async (id, size, original) =>
    writeDurably(
      fileOf(id, size),
      await resized(original, size).catch(() => Promise.reject(unreadablePicture())),
    );
  return {
    put,
    async add(upload) {
      const id = createHash('sha256').update(upload).digest('hex').slice(0, 32);
      for (const size of pictureSizes) await put(id, size, upload);
      return id;
    },
    has: (id, size) => existsSync(fileOf(id, size)),
    read: (id, size) => readFile(fileOf(id, size)),
  };
}
