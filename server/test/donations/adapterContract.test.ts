// The rules that every payment adapter must keep. It runs on the stand-in; to run it on your module:
//   ADAPTER_UNDER_TEST=./my-adapter.mjs npx vitest run server/test/donations/adapterContract
import { randomInt, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { CARD_RETURN_PATH, refusalCodes } from '@hometown-tax/contract';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createStandIn } from '../../src/demo/cards/standIn';

vi.setConfig({ testTimeout: 60_000 });

const folder = mkdtempSync(join(tmpdir(), 'charges-'));
afterAll(() => rmSync(folder, { recursive: true }));

const standInAdapter = {
  default: () => createStandIn(folder, () => new Date()),
  sandboxToken: (behaviour) => `tok.${behaviour}.${randomUUID()}`,
};
const modulePath = process.env.ADAPTER_UNDER_TEST;
const adapter = modulePath ? await import(pathToFileURL(resolve(modulePath)).href) : standInAdapter;

const connect = () => adapter.default({ returnPath: CARD_RETURN_PATH });
const processor = await connect();

const FIVE_MINUTES = 300_000;

async function requestFor(behaviour: 'accepted' | 'declined' | 'challenge') {
  return {
    id: randomUUID(),
    amount: 12_000,
    receiptNo: `F${randomInt(1e10, 1e11)}`,
    source: { token: await adapter.sandboxToken(behaviour) },
    language: 'ja',
  };
}

async function chargesFor({ receiptNo }, shift = 0) {
  const middle = Date.now() + shift;
  const period = { from: new Date(middle - FIVE_MINUTES), until: new Date(middle + FIVE_MINUTES) };
  const found = [];
  for await (const charge of processor.listCharges(period)) {
    if (charge.receiptNo === receiptNo) found.push(charge);
  }
  return found;
}

describe('charging', () => {
  it("pays with a reference and the processor's time", async () => {
    const charge = await processor.charge(await requestFor('accepted'));

    expect(charge).toMatchObject({ status: 'paid', reference: expect.stringMatching(/\S/) });
    expect(charge.chargedAt).toBeInstanceOf(Date);
    expect(Math.abs(charge.chargedAt.getTime() - Date.now())).toBeLessThan(FIVE_MINUTES);
  });

  it('returns a refusal with a known code, and takes no money', async () => {
    const request = await requestFor('declined');

    const charge = await processor.charge(request);

    expect(charge.status).toBe('refused');
    expect(refusalCodes).toContain(charge.code);
    expect(await processor.lookUp(request.id)).toEqual(charge);
    expect(await chargesFor(request)).toEqual([]);
  });

  it('refuses a token that it never issued', async () => {
    const request = { ...(await requestFor('accepted')), source: { token: 'never-issued' } };

    expect((await processor.charge(request)).status).toBe('refused');
  });

  it('charges once for one id, sent again or twice at once', async () => {
    const request = await requestFor('accepted');

    await Promise.allSettled([processor.charge(request), processor.charge(request)]);
    const again = await processor.charge(request);

    expect(again.status).toBe('paid');
    expect(await chargesFor(request)).toMatchObject([{ id: request.id, reference: again.reference }]);
  });

  it('takes no money while 3-D Secure is open', async () => {
    const request = await requestFor('challenge');

    const charge = await processor.charge(request);

    expect(charge.status).toBe('challenge');
    expect(charge.challengeUrl).toMatch(/^(https:\/\/|\/payments\/pages\/)/);
    expect(['challenge', 'pending']).toContain((await processor.lookUp(request.id)).status);
    expect(await chargesFor(request)).toEqual([]);
  });
});

describe('looking up', () => {
  it('finds a charge by our id from another process', async () => {
    const request = await requestFor('accepted');
    const charge = await processor.charge(request);

    expect(await (await connect()).lookUp(request.id)).toEqual(charge);
  });

  it('gives null for an id that it never saw', async () => {
    expect(await processor.lookUp(randomUUID())).toBeNull();
  });
});

describe('voiding', () => {
  it('closes an open challenge, and can be repeated', async () => {
    const request = await requestFor('challenge');
    await processor.charge(request);

    expect(await processor.void(request.id)).toEqual({ status: 'voided' });
    expect(await processor.void(request.id)).toEqual({ status: 'voided' });
    expect(await processor.lookUp(request.id)).toEqual({ status: 'voided' });
  });

  it('accepts an id that it never saw', async () => {
    expect(await processor.void(randomUUID())).toEqual({ status: 'voided' });
  });

  it('leaves a paid charge paid, and says so', async () => {
    const request = await requestFor('accepted');
    const charge = await processor.charge(request);

    expect(await processor.void(request.id)).toEqual(charge);
    expect(await processor.lookUp(request.id)).toEqual(charge);
  });
});

describe('refunding', () => {
  it('refunds a paid charge, and can be repeated', async () => {
    const request = await requestFor('accepted');
    const charge = await processor.charge(request);

    await processor.refund(request.id);
    await processor.refund(request.id);

    expect(await processor.lookUp(request.id)).toEqual({ ...charge, status: 'refunded' });
    expect(await chargesFor(request)).toMatchObject([{ status: 'refunded' }]);
  });

  it('throws for a charge that it cannot refund', async () => {
    await expect(processor.refund(randomUUID())).rejects.toThrow();
  });
});

describe('listing', () => {
  it("gives the period's charges with our id, the receipt number and the amount", async () => {
    const request = await requestFor('accepted');
    const charge = await processor.charge(request);
    const { id, receiptNo, amount } = request;

    expect(await chargesFor(request)).toEqual([{ ...charge, id, receiptNo, amount }]);
    expect(await chargesFor(request, -3 * FIVE_MINUTES)).toEqual([]);
  });
});

describe('pages', () => {
  it.each(['ja', 'en'])('has a card-entry page in %s', async (language) => {
    const page = await processor.page({ name: 'card-entry', method: 'GET', fields: {}, language });

    expect([
      { html: expect.stringContaining('<'), contentSecurityPolicy: expect.stringContaining('default-src') },
      { redirect: expect.stringMatching(/^https:\/\//) },
    ]).toContainEqual(page);
  });

  it('gives null for a page that it does not have', async () => {
    expect(
      await processor.page({ name: 'no-such-page', method: 'GET', fields: {}, language: 'ja' }),
    ).toBeNull();
  });
});
