import { getDashboard, previewPaymentWarnings } from '@hometown-tax/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BalanceAfterDonation } from '@/components/deduction/BalanceAfterDonation';
import { usePaymentConfirmation } from '@/components/deduction/usePaymentConfirmation';
import { answer, renderPart } from '../support';

const payment = { municipalityCode: '012190', amount: 20_000 };
const warnings = [
  { kind: 'over_limit', fiscalYear: 2027, limit: 15_000, excess: 8_000, inProgress: 3_000 },
  { kind: 'year_ending', fiscalYear: 2027 },
];

async function startConfirming() {
  const seen = jest.fn();
  function Caller() {
    seen(usePaymentConfirmation());
    return null;
  }
  await renderPart(<Caller />, { signedIn: true });
  let answered;
  await act(async () => void (answered = seen.mock.lastCall[0].confirmBeforePaying(payment)));
  return { answered };
}

test('with nothing to confirm, the donor is not asked', async () => {
  answer(previewPaymentWarnings, { warnings: [] });
  expect(await (await startConfirming()).answered).toEqual([]);
});

test.each([
  ['Donate anyway', warnings],
  ['Back', null],
])('every warning is shown in one question, answered with %s', async (choice, outcome) => {
  answer(previewPaymentWarnings, { warnings });
  const { answered } = await startConfirming();
  expect(await screen.findByText('¥8,000 over your limit')).toBeTruthy();
  expect(screen.getByText(/counts ¥3,000 of other payments in progress/)).toBeTruthy();
  expect(screen.getByText(/it counts for 2028/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: choice }));
  expect(await answered).toEqual(outcome);
});

test.each([
  [5_000, '−¥15,000'],
  [0, '−¥20,000'],
  [null, 'Simulate your limit'],
])('with a balance of %s, a donation of 20,000 shows %s', async (balance, shown) => {
  answer(getDashboard, { balance, asOf: '2027-06-15T03:00:00.000Z' });
  await renderPart(<BalanceAfterDonation amount={20_000} />, { signedIn: true });
  expect(await screen.findByText(shown)).toBeTruthy();
  expect(screen.queryAllByText(/the excess is not deductible/)).toHaveLength(balance === null ? 0 : 1);
});
