import { translations } from './translations';

export const notifications = translations({ ja: {}, en: {} });
