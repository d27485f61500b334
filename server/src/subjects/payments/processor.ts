import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { CARD_RETURN_PATH } from '@hometown-tax/contract';
import { perServer, type Services } from '../../platform/services';
import { StartupError } from '../../platform/startupError';
import type { CardProcessor, PaymentAdapter } from './cardProcessor';
import { createStandIn } from './standIn/standIn';

export const STAND_IN_FOLDER = 'stand-in-processor';

const methods = ['charge', 'lookUp', 'void', 'refund', 'listCharges', 'page'] as const;

async function loadAdapter(path: string, standIn: CardProcessor | undefined): Promise<CardProcessor> {
  try {
    const module = (await import(pathToFileURL(resolve(path)).href)) as { default: PaymentAdapter };
    const processor = await module.default({ returnPath: CARD_RETURN_PATH, standIn });
    const missing = methods.filter((method) => typeof processor[method] !== 'function');
    if (missing.length > 0) throw new Error(`it lacks ${missing.join(', ')}`);
    return processor;
  } catch (error) {
    throw new StartupError(`Cannot use the PAYMENT_ADAPTER at ${path}: ${(error as Error).message}`);
  }
}

export const processorOf = perServer(async ({ settings, clock }): Promise<CardProcessor> => {
  const path = settings.PAYMENT_ADAPTER;
  if (path && settings.MODE === 'production') return loadAdapter(path, undefined);
  const standIn = createStandIn(join(settings.DATA_DIR, STAND_IN_FOLDER), () => clock.now());
  return path ? loadAdapter(path, standIn) : standIn;
});

class ProcessorTimeout extends Error {}

type Question<Answer> = (processor: CardProcessor) => Promise<Answer>;

/** Never call it inside a transaction: a slow processor would hold the locks. */
export async function callProcessor<Answer>(
  services: Services,
  timeoutMs: number,
  question: Question<Answer>,
): Promise<Answer> {
  const processor = await processorOf(services);
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new ProcessorTimeout()), timeoutMs);
  });
  try {
    return await Promise.race([question(processor), timeout]);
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
