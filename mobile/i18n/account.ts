import { translations } from './translations';

export const account = translations({ ja: {}, en: {} });
