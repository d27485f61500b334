import { translations } from './translations';

export const shipments = translations({ ja: {}, en: {} });
