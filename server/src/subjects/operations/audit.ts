import type { Db } from '../../platform/database';
import type { Operator } from '../../platform/http';
import type { Services } from '../../platform/services';
import { auditLog } from './tables';

interface AuditEntry {
  action: string;
  /** What was read: a receipt number, or a municipality and period. It outlives erasure, so never a donor's id or data. */
  subject: string;
  rowCount: number;
}

/** Notes that an operator read or exported names and addresses. */
export async function recordAudit(
  { clock }: Services,
  db: Db,
  operator: Operator,
  entry: AuditEntry,
): Promise<void> {
  await db.insert(auditLog).values({ ...entry, operatorEmail: operator.email, at: clock.now() });
}
