import type { PostalAddress } from '@hometown-tax/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common';
import { addressLines } from './addressValues';

/** 三番町 is a town, and 三番地 a number. */
const STREET_NUMBER = /[\d０-９]|番地|[〇一二三四五六七八九十](?:号|番(?![町丁]))/;

/** A postal code fills in the town, so its number is easily forgotten. A few addresses have none, so this only asks. */
export function useStreetNumberCheck(): (...typed: (PostalAddress | undefined)[]) => Promise<boolean> {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  return async (...typed) => {
    const doubtful = typed.find(
      (address) => address && !STREET_NUMBER.test([address.line1, address.line2].join()),
    );
    return (
      !doubtful ||
      confirm({
        message: t('address.noNumber'),
        detail: addressLines(doubtful).join('\n'),
        cancelLabel: t('address.addNumber'),
        confirmLabel: t('address.keepNoNumber'),
      })
    );
  };
}
