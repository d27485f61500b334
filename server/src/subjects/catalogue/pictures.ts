import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pictureSizes, type PictureSize } from '@hometown-tax/contract';
import type { Sharp } from 'sharp';
import { notFound, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { recipeOf } from './demo/pictures/scenes';

/** A list shows two squares across a phone; the detail fills its width. */
const sides: Record<PictureSize, number> = { list: 400, detail: 1080 };
const MAX_PIXELS = 50_000_000;
const acceptedFormats = ['jpeg', 'png', 'webp'];

const unreadablePicture = problem(422, 'unreadable_picture', {
  ja: '画像を読み込めません。5,000万画素までの JPEG・PNG・WebP を選んでください。',
  en: 'This picture cannot be read. Choose a JPEG, PNG or WebP of up to 50 megapixels.',
});

const unknownPicture = problem(422, 'unknown_picture', {
  ja: 'アップロードされていない画像が含まれています。',
  en: 'One of these pictures has not been uploaded.',
});

const fileOf = ({ settings }: Services, id: string, size: PictureSize): string =>
  join(settings.DATA_DIR, 'pictures', id.slice(0, 2), `${id}-${size}.webp`);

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

/** Renamed into place, so that another process never serves half a file. */
async function store(file: string, content: Buffer): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  await writeFile(draft, content, { flush: true });
  await rename(draft, file);
}

/** Stores an upload at every size. Its id comes from its content, so what a path serves never changes. */
export async function savePicture(services: Services, bytes: Buffer): Promise<string> {
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  for (const size of pictureSizes) {
    const content = await resized(bytes, size).catch(() => Promise.reject(unreadablePicture()));
    await store(fileOf(services, id, size), content);
  }
  return id;
}

const demoRecipe = (services: Services, id: string): ReturnType<typeof recipeOf> =>
  services.settings.MODE === 'demo' ? recipeOf(id) : undefined;

export function requirePictures(services: Services, ids: readonly string[]): void {
  const isKnown = (id: string): boolean =>
    !!demoRecipe(services, id) || existsSync(fileOf(services, id, 'detail'));
  if (!ids.every(isKnown)) throw unknownPicture({ field: 'pictures' });
}

export async function readPicture(services: Services, id: string, size: PictureSize): Promise<Buffer> {
  const file = fileOf(services, id, size);
  if (existsSync(file)) return readFile(file);
  const recipe = demoRecipe(services, id);
  if (!recipe) throw notFound();
  const { composePicture } = await import('./demo/pictures/compose');
  const content = await resized(await composePicture(recipe.scene, recipe.variant, sides[size]), size);
  await store(file, content);
  return content;
}
