import {
  cancelOwnDonation,
  createOutsideDonation,
  getDashboard,
  listDeductionTasks,
  payDonation,
  setDeductionTask,
  updateDeductionPlan,
} from '@hometown-tax/contract';
import { onTestFinished } from 'vitest';
import { MUNICIPALITY_CODES } from '../support/catalogue';
import { CARDS } from '../support/donations';
import { startServer } from '../support/server';

export const japan = (time) => `${time}:00+09:00`;

/** A server of the test's own, for moving the clock. */
export async function serverAt(time) {
  const server = await startServer({ now: japan(time) });
  onTestFinished(() => server.close());
  return server;
}

export const dashboardOf = (donor, year?) => donor.call(getDashboard, { query: { year } });
export const checklistOf = (donor, year?) => donor.call(listDeductionTasks, { query: { year } });
export const plan = (donor, body, year = 2027) => donor.call(updateDeductionPlan, { params: { year }, body });
export const cancel = (donor, { id }) => donor.call(cancelOwnDonation, { params: { id } });
export const tick = (donor, { id }, done = true) => donor.call(setDeductionTask, { body: { id, done } });

export async function tickAll(donor, year?) {
  for (const task of (await checklistOf(donor, year)).items) await tick(donor, task);
}

export const outsideFields = {
  municipalityCode: MUNICIPALITY_CODES[0],
  amount: 5_000,
  donatedOn: '2027-03-01',
};

export const giveElsewhere = (donor, given = {}) =>
  donor.call(createOutsideDonation, { body: { ...outsideFields, ...given } });

export async function giveToMunicipalities(donor, count) {
  for (const municipalityCode of MUNICIPALITY_CODES.slice(0, count))
    await giveElsewhere(donor, { municipalityCode });
}

/** Pays as the app does. Gives the donation's new state, or the warnings that stopped it. */
export async function payConfirming(donor, { id }, acknowledgedWarnings = [], card = CARDS.accepted) {
  const { body } = await donor.send(payDonation, { params: { id }, body: { card, acknowledgedWarnings } });
  return body.error?.code === 'confirmation_needed' ? body.error.details.warnings : (body.state ?? body);
}
