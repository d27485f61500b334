import { account } from './account';
import { auth } from './auth';
import { campaigns } from './campaigns';
import { catalogue } from './catalogue';
import { common } from './common';
import { deduction } from './deduction';
import { donations } from './donations';
import { notifications } from './notifications';
import { privacy } from './privacy';
import { reviews } from './reviews';
import { shipments } from './shipments';

/** One namespace for each area. */
export const areas = {
  common,
  auth,
  catalogue,
  donations,
  shipments,
  deduction,
  account,
  privacy,
  notifications,
  campaigns,
  reviews,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof typeof areas]: (typeof areas)[Area]['ja'] };
  }
}
