import { translations } from './translations';

export const catalogue = translations({ ja: {}, en: {} });
