import { DELETE_ACCOUNT_PATH, UNDO_DELETION_PATH } from '@hometown-tax/contract';
import { DeleteAccount } from '@/components/privacy/DeleteAccount';
import { UndoDeletion } from '@/components/privacy/UndoDeletion';
import { YourData } from '@/components/privacy/YourData';
import type { Area } from '../area';

export type PrivacyParams = {
  YourData: undefined;
  DeleteAccount: undefined;
  UndoDeletion: undefined;
};

export const privacyArea: Area<PrivacyParams> = {
  screens: {
    YourData: { component: YourData, path: 'your-data' },
    DeleteAccount: { component: DeleteAccount, path: DELETE_ACCOUNT_PATH },
    UndoDeletion: { component: UndoDeletion, path: UNDO_DELETION_PATH },
  },
};
