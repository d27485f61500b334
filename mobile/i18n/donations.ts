import { translations } from './translations';

export const donations = translations({ ja: {}, en: {} });
