import type { RefusalCode, Wording } from '@hometown-tax/contract';

export const refusalReasons: Record<RefusalCode, Wording> = {
  declined: {
    ja: 'このカードはご利用いただけませんでした。別のカードをお試しいただくか、カード会社へお問い合わせください。',
    en: 'The card was refused. Try another card, or ask the card issuer.',
  },
  limit_exceeded: {
    ja: 'カードのご利用限度額を超えています。別のカードをお試しください。',
    en: "The payment is over the card's limit. Try another card.",
  },
  expired_card: {
    ja: 'カードの有効期限が切れています。有効期限をご確認ください。',
    en: 'The card has expired. Check its expiry date.',
  },
  invalid_card: {
    ja: 'カード情報が正しくありません。入力内容をご確認ください。',
    en: 'The card details are not valid. Check them and try again.',
  },
  incorrect_cvc: {
    ja: 'セキュリティコードが正しくありません。入力内容をご確認ください。',
    en: 'The security code is wrong. Check it and try again.',
  },
  authentication_failed: {
    ja: '本人認証（3Dセキュア）を完了できませんでした。もう一度お試しください。',
    en: 'The card issuer could not confirm it was you (3-D Secure). Try again.',
  },
};
