import { bareDigits, carrierNames, type Carrier, type Wording } from '@hometown-tax/contract';
import { factsOf } from './carriers';

/** Without hyphens and spaces, or what a spreadsheet adds: an apostrophe, grouping marks, a zero fraction. */
export const bareTrackingNo = (typed: string): string =>
  bareDigits(typed)
    .replace(/^'|[.,]00?$/g, '')
    .replace(/^\d{1,3}([.,]\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''))
    .toUpperCase();

/** The last digit is the others, read as one number, modulo 7. */
const hasRightCheckDigit = (digits: string): boolean =>
  Number(digits.slice(0, -1)) % 7 === Number(digits.at(-1));

/** Why a bare number cannot be this carrier's, or null. Other carriers' numbers are only checked for shape. */
export function trackingNoFault(number: string, carrier: Carrier | null): Wording | null {
  if (/^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/.test(number)) {
    return {
      ja: `追跡番号「${number}」はExcelで指数表記に変換され、桁が失われています。送り状発行ソフトから出力し直し、Excelで保存せずに取り込んでください。`,
      en: `Excel has turned the tracking number into ${number} and lost its digits. Export the file again and import it without saving it in Excel.`,
    };
  }
  if (!/^[A-Z\d]{1,40}$/.test(number)) {
    return {
      ja: '追跡番号は40文字以内の英数字で入力してください。',
      en: 'A tracking number has at most 40 letters and digits.',
    };
  }
  const facts = factsOf(carrier);
  if (!carrier || !facts) return null;

  if (!/^\d+$/.test(number) || !facts.numberLengths.includes(number.length)) {
    const name = carrierNames[carrier];
    return {
      ja: `${name.ja}の追跡番号は${facts.numberLengths.join('桁または')}桁の数字です（入力は${number.length}文字）。Excelで先頭の0が消えていないか確認してください。`,
      en: `A ${name.en} tracking number has ${facts.numberLengths.join(' or ')} digits, and this has ${number.length} characters. Check that Excel has not dropped a leading zero.`,
    };
  }
  return checkDigitFault(number);
}

/** For a number that has the big three's shape. */
export function checkDigitFault(number: string): Wording | null {
  if (!/^\d{11,12}$/.test(number) || hasRightCheckDigit(number)) return null;
  return {
    ja: `追跡番号「${number}」のチェックデジット（末尾の数字）が一致しません。入力誤りがないか確認してください。`,
    en: `The tracking number ${number} has a wrong check digit. Look for a mistyped digit.`,
  };
}
