import type { Db, DriverQuery, Rows, Tx } from './connection';

export interface TransactionScope {
  tx: Tx;
  /** Waits for the queued statements, and throws the first one's error. */
  queueDone(): Promise<void>;
  committed(): void;
}

/** Makes a connection's handle that of a new transaction. It is the same object, so its prepared queries stay. */
export function openScope(handle: Db): TransactionScope {
  const actions: (() => void)[] = [];
  const queued: Promise<unknown>[] = [];
  return {
    tx: Object.assign(handle, {
      afterCommit: (action: () => void) => void actions.push(action),
      queue<Row>(query: DriverQuery): Promise<Rows<Row>> {
        const answer = handle.driverQuery<Row>(query);
        // Its failure is heard in `queueDone`.
        answer.catch(() => undefined);
        queued.push(answer);
        return answer;
      },
    }),
    async queueDone() {
      for (const answer of queued) await answer;
    },
    committed() {
      for (const action of actions) action();
    },
  };
}
