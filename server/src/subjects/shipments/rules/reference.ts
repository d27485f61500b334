import { bareDigits } from '@hometown-tax/contract';

/** Splits a parcel's reference, in any case or width, into its receipt number and the suffix if it has one. */
export function readReference(typed: string): { receiptNo: string; number: number | null } {
  const text = typed.normalize('NFKC').trim().toUpperCase();
  const suffix = /[\p{Pd}ー−]\s?(\d{1,2})$/u.exec(text);
  return { receiptNo: bareDigits(text.slice(0, suffix?.index)), number: suffix ? Number(suffix[1]) : null };
}
