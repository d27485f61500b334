import type { EventOutcome } from '@hometown-tax/contract';
import type { Tx } from '../../platform/database';
import { insertMany } from '../../platform/database/bulk';
import { Problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { raiseAttention } from '../../subjects/shipments/attention';
import { shipmentEvents } from '../../subjects/shipments/tables';
import { takeReport, type EventReport, type Intake } from './intake';
import { reconcile } from './reconcile';
import { lockRecords, readRecords, type ShipmentRecords } from './records';
import { donationNotPaid, donorErased } from './refusals';

type EventResult = EventOutcome | Problem;

/** Why a result is neither applied nor a harmless repeat. */
export function problemIn(result: EventResult): Problem | undefined {
  if (result === 'set_aside') return donationNotPaid();
  return result instanceof Problem ? result : undefined;
}

function takeReports(
  services: Services,
  records: ShipmentRecords,
  reports: readonly EventReport[],
): Intake & { results: EventResult[] } {
  const now = services.clock.now();
  const intake: Intake = { events: [], strays: [] };
  const results = reports.map((report) => {
    const record = records.get(report.donationId);
    return record ? takeReport(services, intake, record, report, now) : donorErased();
  });
  return { ...intake, results };
}

/** The one way that events are recorded, whatever their source and number. Results follow the reports' order. */
export async function recordEventsOn(
  services: Services,
  tx: Tx,
  locked: ShipmentRecords,
  reports: readonly EventReport[],
): Promise<EventResult[]> {
  const { events, strays, results } = takeReports(services, locked, reports);
  await insertMany(
    tx,
    shipmentEvents,
    events.map(({ retracted, ...row }) => row),
  );
  await raiseAttention(services, tx, strays);

  const changedIds = new Set(events.map(({ parcelId }) => parcelId));
  const changed = [...locked.values()].flatMap((record) =>
    record.parcels.filter(({ id }) => changedIds.has(id)).map((parcel) => ({ record, parcel })),
  );
  if (changed.length > 0) await reconcile(services, tx, changed, new Set(events.map(({ id }) => id)));
  return results;
}

const donationsIn = (reports: readonly EventReport[]): string[] =>
  reports.map(({ donationId }) => donationId);

export const recordEvents = (services: Services, reports: readonly EventReport[]): Promise<EventResult[]> =>
  services.transaction(async (tx) =>
    recordEventsOn(services, tx, await lockRecords(services, tx, donationsIn(reports)), reports),
  );

/** What `recordEvents` would answer. */
export const previewEvents = async (
  services: Services,
  reports: readonly EventReport[],
): Promise<EventResult[]> =>
  takeReports(services, await readRecords(services, services.db, donationsIn(reports)), reports).results;
