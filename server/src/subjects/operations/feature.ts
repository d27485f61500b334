import { deletedByOwner, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { dropSpentRateLimits } from '../../platform/rateLimits';
import { installation, jobs, rateLimits } from '../../platform/tables';
import { operatorRoutes } from './operatorRoutes';
import { ensureFirstOperator } from './operators';
import { serviceRoutes } from './serviceRoutes';
import { auditLog, operators, operatorSessions } from './tables';

export const operationsFeature: Feature = {
  name: 'operations',
  routes: [...operatorRoutes, ...serviceRoutes],
  sweeps: [dropSpentRateLimits],
  start: ensureFirstOperator,
  erasure: [
    deletedByOwner(jobs, jobs.userId),
    impersonal(installation, [
      'singleton',
      'mode',
      'wrappedLookupKey',
      'masterKeyIds',
      'clockOffsetMs',
      'finishedSeeds',
    ]),
    // Its keys are keyed hashes, and each row is gone within about an hour.
    impersonal(rateLimits, ['key', 'points', 'expire']),
    impersonal(operators, ['id', 'email', 'passwordHash', 'createdAt']),
    impersonal(operatorSessions, ['id', 'operatorId', 'tokenHash', 'expiresAt']),
    impersonal(auditLog, ['id', 'operatorEmail', 'action', 'subject', 'rowCount', 'at']),
  ],
};
