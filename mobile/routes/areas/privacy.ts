import type { Area } from '../area';

export type PrivacyParams = {
  DeleteAccount: undefined;
};

export const privacyArea: Area<PrivacyParams> = { screens: {} };
