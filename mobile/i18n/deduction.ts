import { balance } from './deduction/balance';
import { checklist } from './deduction/checklist';
import { simulation } from './deduction/simulation';
import { translations } from './translations';

export const deduction = translations({
  ja: { ...balance.ja, ...simulation.ja, ...checklist.ja },
  en: { ...balance.en, ...simulation.en, ...checklist.en },
});
