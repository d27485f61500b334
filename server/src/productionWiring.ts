import { features } from './features';
import { loadAdapter } from './platform/cards/loadAdapter';
import { realClock } from './platform/clock';
import { smtpMailer } from './platform/mail';
import { openPictureStore } from './platform/pictures';
import type { ProductionSettings } from './platform/settings';
import type { Wiring } from './platform/wiring';

export async function productionWiring(settings: ProductionSettings): Promise<Wiring> {
  return {
    features,
    clock: realClock,
    mailer: await smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pictures: openPictureStore(settings.DATA_DIR),
    processor: await loadAdapter(settings.PAYMENT_ADAPTER),
    cardFields: { accepted: false, samples: [] },
    certificate: async () => settings,
  };
}
