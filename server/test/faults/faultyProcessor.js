import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { seededRandom } from '../../src/demo/random';

const random = seededRandom(Number(process.env.FAULT_SEED));
const isCalm = () => existsSync(join(process.env.DATA_DIR, 'calm'));
const dropped = () => Promise.reject(new Error('dropped'));

const faults = [
  // The request never arrives.
  dropped,
  // The reply never does.
  (call) => call().then(dropped),
  (call) => delay(random.below(1500)).then(call),
  (call) => call().then((answer) => delay(random.below(1500), answer)),
  // The caller gives up, and the request lands afterwards.
  (call) => (
    void delay(random.below(1500))
      .then(call)
      .catch(() => undefined),
    dropped()
  ),
];

const faulty = (method) => (argument) => {
  const call = () => method(argument);
  return random.chance(0.12) && !isCalm() ? random.pick(faults)(call) : call();
};

/** A payment adapter that makes the stand-in slow, failing and lossy until a file named `calm` appears. */
export default ({ standIn }) => ({
  ...standIn,
  ...Object.fromEntries(['charge', 'lookUp', 'void', 'refund'].map((name) => [name, faulty(standIn[name])])),
});
