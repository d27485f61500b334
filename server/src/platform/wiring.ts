import type { Wording } from '@hometown-tax/contract';
import type { CardProcessor } from './cards/cardProcessor';
import type { Clock } from './clock';
import type { Feature } from './feature';
import type { Mailer } from './mail';
import type { PictureStore } from './pictures';
import type { CertificateFiles } from './tls';

/** What a server runs and is connected to. Each mode supplies its own. */
export interface Wiring {
  features: readonly Feature[];
  clock: Clock;
  mailer: Mailer;
  pictures: PictureStore;
  processor: CardProcessor;
  /** Whether a payment may carry a card's number in place of a token, and any numbers to offer. */
  cardFields: { accepted: boolean; samples: readonly { number: string; effect: Wording }[] };
  certificate(): Promise<CertificateFiles>;
}
