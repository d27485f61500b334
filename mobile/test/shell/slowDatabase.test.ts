import { erasePersonalData } from '@/services/deviceDatabase';
import { savedReply, saveReply } from '@/services/replyCache';
import { sqlite } from '../support/phone';

test('a database that is slow to open holds nobody up, and then saves and wipes in order', async () => {
  let finishOpening;
  const opened = new Promise((resolve) => (finishOpening = resolve));
  const open = sqlite.openDatabaseAsync.getMockImplementation();
  sqlite.openDatabaseAsync.mockImplementationOnce(() => opened.then(open));
  const [shared, personal] = ['', 'donor'].map((owner) => ({ owner, request: '/dashboard' }));

  jest.useFakeTimers();
  const calls = [shared, personal].map((key) => saveReply(key, { total: 1 }, new Date()));
  calls.push(erasePersonalData());
  await jest.runAllTimersAsync();
  await Promise.all(calls);
  jest.useRealTimers();

  finishOpening();
  expect(await savedReply(shared)).toMatchObject({ total: 1 });
  expect(await savedReply(personal)).toBeUndefined();
});
