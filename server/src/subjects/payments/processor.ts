import type { CardProcessor } from '../../platform/cards/cardProcessor';
import type { Services } from '../../platform/services';

class ProcessorTimeout extends Error {}

type Question<Answer> = (processor: CardProcessor) => Promise<Answer>;

/** Never call it inside a transaction: a slow processor would hold the locks. */
export async function callProcessor<Answer>(
  services: Services,
  timeoutMs: number,
  question: Question<Answer>,
): Promise<Answer> {
  // Not p-timeout, which captures a stack for every call: 3% of a donation's time.
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new ProcessorTimeout()), timeoutMs);
  });
  try {
    return await Promise.race([question(services.processor), timeout]);
  } finally {
    clearTimeout(timer);
  }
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
