import type { Feature } from '../../platform/feature';
import { checkUnresolvedAttempts, expireUnpaidDonations } from './deadlines';
import { donorReportRoute } from './donorReport';
import { donorRoutes } from './donorRoutes';
import { operatorRoutes } from './operatorRoutes';

export const donatingFeature: Feature = {
  name: 'donating',
  routes: [...donorRoutes, ...operatorRoutes, donorReportRoute],
  sweeps: [checkUnresolvedAttempts, expireUnpaidDonations],
};
