import type { Feature } from '../../platform/feature';
import { dashboardRoute } from './dashboard';
import { loadDirectory } from './municipalityCards';

export const dashboardFeature: Feature = {
  name: 'dashboard',
  routes: [dashboardRoute],
  start: loadDirectory,
};
