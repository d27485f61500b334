import { confirmParcelReceived, reportParcelProblem } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http';
import { Problem } from '../../platform/problems';
import { raiseAttention } from '../../subjects/shipments/attention';
import { canReceive, canReport } from '../../subjects/shipments/rules/parcelState';
import { parcels } from '../../subjects/shipments/tables';
import { deliveryOf } from '../../subjects/shipments/views';
import { recordEventsOn } from './recordEvents';
import { lockParcel } from './records';
import { alreadyReported, parcelNotOnTheWay } from './refusals';

const confirmReceived = handle(confirmParcelReceived, ({ services, donor, params }) =>
  services.transaction(async (tx) => {
    const { record, parcel } = await lockParcel(services, tx, params.id, donor);
    if (parcel.status !== 'delivered') {
      if (!canReceive(parcel)) throw parcelNotOnTheWay();
      const [result] = await recordEventsOn(services, tx, new Map([[record.id, record]]), [
        { donationId: record.id, parcel: parcel.id, status: 'delivered', source: 'donor' },
      ]);
      if (result instanceof Problem) throw result;
    }
    return deliveryOf(services, tx, record.id, donor.key);
  }),
);

const reportProblem = handle(reportParcelProblem, ({ services, donor, params, body }) =>
  services.transaction(async (tx) => {
    const { record, parcel } = await lockParcel(services, tx, params.id, donor);
    if (!canReport(parcel, services.clock.now())) throw parcelNotOnTheWay();
    if (parcel.problemReported) throw alreadyReported();

    await tx.update(parcels).set({ problemReported: true }).where(eq(parcels.id, parcel.id));
    const detail = donor.key.seal({ report: body });
    await raiseAttention(services, tx, [
      { kind: 'problem_report', userId: donor.id, donationId: record.id, parcelId: parcel.id, detail },
    ]);
    return deliveryOf(services, tx, record.id, donor.key);
  }),
);

export const arrivalRoutes = [confirmReceived, reportProblem];
