import { randomUUID } from 'node:crypto';
import { notify } from '../../src/subjects/notifications/notify';

export const noticeFor = (donor, given = {}) => ({
  userId: donor.id,
  type: 'shipment',
  refId: randomUUID(),
  dedupeKey: randomUUID(),
  title: { ja: '発送しました', en: 'Shipped' },
  body: { ja: 'お届け中です', en: 'On its way' },
  ...given,
});

export const send = ({ services }, notices) => services.transaction((tx) => notify(services, tx, notices));
