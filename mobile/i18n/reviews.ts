import { translations } from './translations';

export const reviews = translations({ ja: {}, en: {} });
