import { translations } from './translations';

export const deduction = translations({ ja: {}, en: {} });
