import { z } from 'zod';
import { endpoint, id, languages, line, timestamp } from '../core';
import { postalAddressFields } from './addresses';

export const displayName = line(1, 30);

/** The donor's own name and registered address (住民票), which go on the receipt. */
export const donorIdentity = z.object({ name: line(1, 50), address: postalAddressFields });
export type DonorIdentity = z.output<typeof donorIdentity>;

export const user = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  /** The language of pushes and mail. */
  language: z.enum(languages),
  donor: donorIdentity.nullable(),
  createdAt: timestamp,
});
export type User = z.output<typeof user>;

export const getAccount = endpoint({
  method: 'GET',
  path: '/account',
  access: 'donor',
  summary: 'Read the profile',
  reply: user,
});

export const updateAccount = endpoint({
  method: 'PATCH',
  path: '/account',
  access: 'donor',
  summary: 'Change the display name or language',
  body: z.object({ displayName, language: z.enum(languages) }).partial(),
  reply: user,
});

export const setDonorIdentity = endpoint({
  method: 'PUT',
  path: '/account/donor',
  access: 'donor',
  summary: "Set the donor's own name and registered address",
  body: donorIdentity,
  reply: donorIdentity,
});
