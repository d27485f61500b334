import { randomUUID } from 'node:crypto';
import { getFavourite, listFavourites, setFavourite } from '@hometown-tax/contract';
import { expect, it } from 'vitest';
import { createGift } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();

it("keeps each donor's favourites once, the latest first", async () => {
  const [donor, other] = [await server.signUp(), await server.signUp()];
  const [rice, crab] = [
    await createGift(server, { title: '米' }),
    await createGift(server, { title: 'かに' }),
  ];
  const set = (params, favourite) => donor.call(setFavourite, { params, body: { favourite } });
  const titlesOf = async (caller) => (await caller.call(listFavourites)).items.map(({ title }) => title);

  await set(rice, true);
  await server.advance(1000);
  await Promise.all([set(crab, true), set(crab, true)]);
  expect(await titlesOf(donor)).toEqual(['かに', '米']);
  expect(await titlesOf(other)).toEqual([]);
  expect(await other.call(getFavourite, { params: rice })).toEqual({ favourite: false });

  await set(crab, false);
  expect(await titlesOf(donor)).toEqual(['米']);
  expect(await donor.call(getFavourite, { params: rice })).toEqual({ favourite: true });
});

it('refuses an unknown gift', async () => {
  const donor = await server.signUp();
  expect(
    await donor.refusal(setFavourite, { params: { id: randomUUID() }, body: { favourite: true } }),
  ).toMatchObject({ status: 404 });
});
