import { BACKUP_RETENTION_DAYS, formatJapanDateTime, type Language } from '@hometown-tax/contract';

interface Letter {
  subject: string;
  text: string;
}

interface Notice {
  undoUntil: Date;
  eraseBy: Date;
  awaitsGift: boolean;
  link: string;
}

const letter = (subject: string, ...paragraphs: string[]): Letter => ({
  subject,
  text: paragraphs.join('\n\n'),
});

export function requestLetter(language: Language, { awaitsGift, link, ...dates }: Notice): Letter {
  const undoUntil = formatJapanDateTime(dates.undoUntil, language);
  const eraseBy = formatJapanDateTime(dates.eraseBy, language);
  if (language === 'ja') {
    return letter(
      'アカウント削除のお申し込みを受け付けました',
      'アカウントの利用を停止し、すべての端末からログアウトしました。',
      awaitsGift
        ? `お客様のデータは、${undoUntil} 以降、お届け前の返礼品がすべて届きしだい消去します。届いていない場合も ${eraseBy} には消去し、その時点で未発送の返礼品はお届けできません。`
        : `お客様のデータは ${undoUntil} に消去します（遅くとも ${eraseBy} までに完了します）。`,
      `取り消す場合や、お心当たりがない場合は、${undoUntil} までに次のリンクを開いてください。`,
      link,
      '日時は日本時間です。',
    );
  }
  return letter(
    'Your account will be deleted',
    'Your account is locked, and every device has been signed out.',
    awaitsGift
      ? `We will erase your data after ${undoUntil}, as soon as your gifts have arrived, and on ${eraseBy} at the latest. A gift not shipped by then cannot be sent.`
      : `We will erase your data on ${undoUntil} (by ${eraseBy} at the latest).`,
    `If you change your mind, or did not ask for this, open this link before ${undoUntil}.`,
    link,
    'Times are in Japan time.',
  );
}

export const lastLetter: Record<Language, Letter> = {
  ja: letter(
    'アカウントの削除が完了しました',
    `お客様のデータを消去しました。バックアップからも${BACKUP_RETENTION_DAYS}日以内に消去されます。`,
    '寄付の記録（受付番号・自治体・返礼品・数量・金額・日付・状態）のみ、お客様と結びつかない形で保管します。手続き中の返金がある場合は、完了まで続けます。',
    '当サービスからのメールはこれが最後です。ご利用ありがとうございました。',
  ),
  en: letter(
    'Your account has been deleted',
    `We have erased your data. It leaves our backups within ${BACKUP_RETENTION_DAYS} days.`,
    'Of each donation we keep only the receipt number, municipality, gift, quantity, amount, date and state, with no link to you. A refund in progress will still be completed.',
    'This is our last mail to you. Thank you for giving.',
  ),
};
