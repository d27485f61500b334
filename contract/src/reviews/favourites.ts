import { z } from 'zod';
import { giftSummary } from '../catalogue';
import { endpoint, idParams, listOf, pageQuery } from '../core';

const favouriteState = z.object({ favourite: z.boolean() });

export const listFavourites = endpoint({
  method: 'GET',
  path: '/favourites',
  access: 'donor',
  summary: 'List favourite gifts, the latest added first',
  query: pageQuery,
  reply: listOf(giftSummary),
});

export const getFavourite = endpoint({
  method: 'GET',
  path: '/gifts/:id/favourite',
  access: 'donor',
  summary: 'Whether a gift is a favourite',
  params: idParams,
  reply: favouriteState,
});

export const setFavourite = endpoint({
  method: 'PUT',
  path: '/gifts/:id/favourite',
  access: 'donor',
  summary: 'Add a gift to the favourites, or remove it',
  params: idParams,
  body: favouriteState,
  reply: favouriteState,
});
