import pTimeout from 'p-timeout';
import type { CardProcessor } from '../../platform/cards/cardProcessor';
import type { Services } from '../../platform/services';

type Question<Answer> = (processor: CardProcessor) => Promise<Answer>;

/** Never call it inside a transaction: a slow processor would hold the locks. */
export async function callProcessor<Answer>(
  services: Services,
  timeoutMs: number,
  question: Question<Answer>,
): Promise<Answer> {
  return pTimeout(Promise.resolve(question(services.processor)), { milliseconds: timeoutMs });
}

/** As `callProcessor`, but undefined when it fails or is too slow, which says nothing about the charge. */
export const askProcessor = <Answer>(
  services: Services,
  timeoutMs: number,
  question: Question<Answer>,
): Promise<Answer | undefined> =>
  callProcessor(services, timeoutMs, question).catch((err: unknown) => {
    services.log.warn({ err }, 'the card processor gave no answer');
    return undefined;
  });
