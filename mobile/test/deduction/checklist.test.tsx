import { getDonationSummary, listDeductionTasks, setDeductionTask } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { answer, callsTo, closeApp, renderApp, setOffline } from '../support';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

const municipality = { code: '012190', name: '紋別市', nameEn: 'Monbetsu', prefecture: '北海道' };
const donationOf = (id) => ({ id, amount: 10_000, donatedOn: '2026-12-01', municipality });
const checklistOf = (fiscalYear) => ({
  fiscalYear,
  currentYear: 2027,
  route: 'tax_return',
  routeReason: 'chosen',
  municipalityCount: 1,
  deadline: `${fiscalYear + 1}-03-15`,
  daysLeft: 30,
  oneStopObstacles: [],
});

/** As the server does in January: last year is the default only while it has an open task. */
function serveOneTask() {
  const task = { id: 'a:receipt_received', kind: 'receipt_received', donationId: 'a', done: false };
  answer(setDeductionTask, ({ body }) => Object.assign(task, { done: body.done }));
  answer(listDeductionTasks, ({ query }) => {
    const fiscalYear = query.year ?? (task.done ? 2027 : 2026);
    return {
      ...checklistOf(fiscalYear),
      items: fiscalYear === 2026 ? [task] : [],
      donations: fiscalYear === 2026 ? [donationOf('a')] : [],
    };
  });
  return task;
}

async function openChecklist() {
  await renderApp({ route: 'Deduction', signedIn: true });
  return screen.findByRole('checkbox', { name: /Received the receipt/ });
}

test("ticking last year's last task leaves the screen on last year", async () => {
  const task = serveOneTask();
  fireEvent.press(await openChecklist());
  await waitFor(() => expect(task.done).toBe(true));
  await waitFor(() => expect(callsTo(listDeductionTasks)).toHaveLength(3));
  expect(await screen.findByText('All done')).toBeTruthy();
  expect(screen.getByText('15 Mar 2027')).toBeTruthy();
});

test('a tick made offline is there after a restart, and is sent once on reconnecting', async () => {
  serveOneTask();
  const checkbox = await openChecklist();
  await setOffline(true);
  fireEvent.press(checkbox);
  await screen.findByText('1 of 1 steps done');
  await closeApp();

  await openChecklist();
  expect(await screen.findByText('1 of 1 steps done')).toBeTruthy();
  await setOffline(false);
  await waitFor(() =>
    expect(callsTo(setDeductionTask).map(({ body }) => body)).toEqual([
      { id: 'a:receipt_received', done: true },
    ]),
  );
});

test('a long checklist shows ten donations, and the rest on asking', async () => {
  const ids = Array.from({ length: 25 }, (_, index) => `d${index}`);
  answer(listDeductionTasks, () => ({
    ...checklistOf(2026),
    items: ids.map((id) => ({ id, kind: 'receipt_received', donationId: id, done: false })),
    donations: ids.map(donationOf),
  }));
  await renderApp({ route: 'Deduction', signedIn: true });
  const shown = () => screen.getAllByRole('checkbox');

  expect(await screen.findByText('0 of 25 steps done')).toBeTruthy();
  expect(shown()).toHaveLength(10);
  fireEvent.press(screen.getByText('Show more (15 left)'));
  expect(shown()).toHaveLength(20);
  fireEvent.press(screen.getByText('Show more (5 left)'));
  expect(shown()).toHaveLength(25);
  expect(screen.queryByText(/^Show more/)).toBeNull();
});

test("the year's summary goes to the system's print dialog", async () => {
  serveOneTask();
  answer(getDonationSummary, ({ query }) => `summary of ${query.year}`);
  await openChecklist();
  fireEvent.press(screen.getByRole('button', { name: 'Print a summary' }));
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('summary of 2026') }),
  );
});
