import { runTask } from '../../scripts/bootstrap.js';
import { ensureChromium } from './chromium';

/** `E2E_BUILD=server,console` leaves the other parts as they were last built. */
export default function globalSetup() {
  ensureChromium();
  runTask('build', process.env.E2E_BUILD?.split(',') ?? []);
}
