import { translations } from './translations';

export const campaigns = translations({ ja: {}, en: {} });
