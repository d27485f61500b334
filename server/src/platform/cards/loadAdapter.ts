import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { CARD_RETURN_PATH } from '@hometown-tax/contract';
import { StartupError } from '../startupError';
import type { CardProcessor, PaymentAdapter } from './cardProcessor';

const methods = ['charge', 'lookUp', 'void', 'refund', 'listCharges', 'page'] as const;

export async function loadAdapter(path: string, extraContext: object = {}): Promise<CardProcessor> {
  try {
    const module = (await import(pathToFileURL(resolve(path)).href)) as { default: PaymentAdapter };
    const processor = await module.default({ returnPath: CARD_RETURN_PATH, ...extraContext });
    const missing = methods.filter((method) => typeof processor[method] !== 'function');
    if (missing.length > 0) throw new Error(`it lacks ${missing.join(', ')}`);
    return processor;
  } catch (error) {
    throw new StartupError(`Cannot use the PAYMENT_ADAPTER at ${path}: ${(error as Error).message}`);
  }
}
