import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { isUniqueViolation, rawRows, rawStatement } from '../../src/platform/database';
import { useServer } from '../support/server';

const server = useServer();
const add = rawStatement(sql`insert into marks values (${sql.placeholder('mark')}::int) returning mark`);
const marksIn = async (db) =>
  (await rawRows(db, sql`select mark from marks order by 1`)).map(({ mark }) => mark);

beforeAll(() => rawRows(server.services.db, sql`create table marks (mark int primary key)`));
beforeEach(() => rawRows(server.services.db, sql`delete from marks`));

describe('a queued statement', () => {
  it('runs in its turn, and is committed before what follows the commit', async () => {
    const seen = [];
    const { last } = await server.services.transaction(async (tx) => {
      add.queue(tx, { mark: 1 });
      seen.push(await marksIn(tx));
      tx.afterCommit(() => seen.push('committed'));
      return { last: add.queue(tx, { mark: 2 }) };
    });
    expect(seen).toEqual([[1], 'committed']);
    expect((await last).rows).toEqual([{ mark: 2 }]);
    expect(await marksIn(server.services.db)).toEqual([1, 2]);
  });

  it.each([
    ['the commit', async () => undefined],
    ['another statement', marksIn],
  ])('that fails before %s undoes the transaction, with its own error', async (_, next) => {
    const seen = [];
    const failure = server.services.transaction(async (tx) => {
      tx.afterCommit(() => seen.push('committed'));
      for (const mark of [1, 1, 2]) add.queue(tx, { mark });
      await next(tx);
    });
    await expect(failure).rejects.toSatisfy(isUniqueViolation);
    expect(seen).toEqual([]);
    expect(await marksIn(server.services.db)).toEqual([]);
    await server.services.transaction(async (tx) => void add.queue(tx, { mark: 3 }));
    expect(await marksIn(server.services.db)).toEqual([3]);
  });

  it('is undone when the work throws after it', async () => {
    const failure = server.services.transaction(async (tx) => {
      add.queue(tx, { mark: 1 });
      throw new Error('refused');
    });
    await expect(failure).rejects.toThrow('refused');
    expect(await marksIn(server.services.db)).toEqual([]);
  });
});
