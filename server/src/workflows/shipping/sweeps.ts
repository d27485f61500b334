import { DAY_MS, japanDay } from '@hometown-tax/contract';
import { and, isNull, lt, lte, type SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { updateMany } from '../../platform/database/bulk';
import type { Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { notify } from '../../subjects/notifications/notify';
import type { ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { parcels, shipmentImports } from '../../subjects/shipments/tables';
import { lastHoldDayMessage } from './messages';
import { noticeOf } from './notices';
import { reconcile } from './reconcile';
import { lockRecords, type ParcelInRecord } from './records';

const BATCH_SIZE = 500;

/** Handles the parcels that `due` finds, in locked batches. `isDue` asks again once the lock is held. */
async function inBatches(
  services: Services,
  due: SQL | undefined,
  isDue: (parcel: ParcelRecord) => boolean,
  work: (tx: Tx, targets: ParcelInRecord[]) => Promise<void>,
): Promise<void> {
  for (let isFull = true; isFull;) {
    const rows = await services.db
      .select({ id: parcels.donationId })
      .from(parcels)
      .where(due)
      .limit(BATCH_SIZE);
    if (rows.length === 0) return;
    await services.transaction(async (tx) => {
      const records = await lockRecords(
        services,
        tx,
        rows.map(({ id }) => id),
      );
      const targets = [...records.values()].flatMap((record) =>
        record.parcels.filter(isDue).map((parcel) => ({ record, parcel })),
      );
      await work(tx, targets);
    });
    isFull = rows.length === BATCH_SIZE;
  }
}

const shipLabelsDatedAhead: Sweep = {
  name: 'ship-labels-dated-ahead',
  everySeconds: 60,
  run: (services, now) =>
    inBatches(
      services,
      and(lte(parcels.nextEventAt, now), isNull(parcels.endedAs)),
      ({ nextEventAt, endedAs }) => nextEventAt !== null && nextEventAt <= now && endedAs === null,
      (tx, targets) => reconcile(services, tx, targets),
    ),
};

const remindOfLastHoldDay: Sweep = {
  name: 'remind-of-last-hold-day',
  everySeconds: 300,
  run: (services, now) =>
    inBatches(
      services,
      lte(parcels.remindAt, now),
      ({ remindAt }) => remindAt !== null && remindAt <= now,
      async (tx, targets) => {
        await updateMany(
          tx,
          parcels,
          targets.map(({ parcel }) => ({ id: parcel.id, remindAt: null })),
        );
        const today = japanDay(now);
        const notices = targets
          .filter(({ parcel }) => parcel.holdUntil === today && !parcel.endedAs)
          .map(({ record, parcel }) =>
            noticeOf(record, parcel, `hold:${parcel.id}:${today}`, lastHoldDayMessage(today)),
          );
        await notify(services, tx, notices);
      },
    ),
};

const forgetImportProgress: Sweep = {
  name: 'forget-import-progress',
  everySeconds: 3600,
  async run({ db }, now) {
    await db.delete(shipmentImports).where(lt(shipmentImports.startedAt, new Date(now.getTime() - DAY_MS)));
  },
};

export const shippingSweeps = [shipLabelsDatedAhead, remindOfLastHoldDay, forgetImportProgress];
