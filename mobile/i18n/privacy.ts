import { translations } from './translations';

export const privacy = translations({ ja: {}, en: {} });
