import { z } from 'zod';
import { endpoint } from '../core';

export const pictureSizes = ['list', 'detail'] as const;
export type PictureSize = (typeof pictureSizes)[number];

export const pictureId = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** Relative to the API's address. */
export const picturePath = (picture: string, size: PictureSize): string => `/pictures/${size}/${picture}`;

export const getPicture = endpoint({
  method: 'GET',
  path: '/pictures/:size/:id',
  access: 'anyone',
  summary: "A gift's picture as WebP; a path's content never changes",
  params: z.object({ size: z.enum(pictureSizes), id: pictureId }),
  reply: 'file',
});
