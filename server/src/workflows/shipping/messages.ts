import {
  formatDeliveryDay,
  japanDay,
  parcelStatusNames,
  type ParcelStatus,
  type ShipmentStatus,
  type Temperature,
  type Wording,
} from '@hometown-tax/contract';

/** These words are pushed as they are, so they hold no name, address, amount or tracking number. */
export interface Message {
  title: Wording;
  body: Wording;
  tone?: 'good' | 'urgent';
}

const onEvent: Record<ShipmentStatus, Message> = {
  preparing: {
    title: { ja: '返礼品の発送準備中です', en: 'Your gift is being prepared' },
    body: { ja: '発送されましたら、あらためてお知らせします。', en: 'We will tell you when it ships.' },
  },
  shipped: {
    title: { ja: '返礼品が発送されました', en: 'Your gift has shipped' },
    body: { ja: '配送状況はアプリで確認できます。', en: 'You can follow it in the app.' },
  },
  in_transit: {
    title: { ja: '返礼品を輸送中です', en: 'Your gift is in transit' },
    body: { ja: 'お届けまでもうしばらくお待ちください。', en: 'It is on its way to you.' },
  },
  held: {
    title: { ja: '返礼品は配送業者が保管中です', en: 'The carrier is holding your gift' },
    body: { ja: '詳しくは配送業者の追跡ページをご確認ください。', en: "The carrier's page has the details." },
  },
  out_for_delivery: {
    title: { ja: '返礼品を配達中です', en: 'Your gift is out for delivery' },
    body: { ja: 'まもなくお届けします。', en: 'It should reach you soon.' },
  },
  absent: {
    title: { ja: 'ご不在のため返礼品をお届けできませんでした', en: 'You missed a delivery' },
    body: { ja: '配送業者が持ち帰りました。', en: 'The carrier took your gift back to its depot.' },
    tone: 'urgent',
  },
  problem: {
    title: { ja: '返礼品の配送に問題が発生しました', en: 'There is a problem with your delivery' },
    body: {
      ja: '配送業者が調査しています。お届け先に誤りがないかご確認ください。',
      en: 'The carrier is looking into it. Please check that the address is right.',
    },
    tone: 'urgent',
  },
  returned: {
    title: { ja: '返礼品が発送元へ返送されました', en: 'Your gift was returned to the sender' },
    body: {
      ja: '再送できるかを確認し、あらためてお知らせします。',
      en: 'We will find out whether it can be sent again, and tell you.',
    },
    tone: 'urgent',
  },
  delivered: {
    title: { ja: '返礼品をお届けしました', en: 'Your gift was delivered' },
    body: {
      ja: 'お手元にない場合は、寄付の詳細からお知らせください。',
      en: 'If it is not with you, report it from the donation.',
    },
    tone: 'good',
  },
};

const coolWarnings: Partial<Record<Temperature, Wording>> = {
  chilled: {
    ja: '冷蔵便です。届きましたらすぐに冷蔵庫へ入れてください。',
    en: 'It is chilled, so put it in the fridge as soon as it comes.',
  },
  frozen: {
    ja: '冷凍便です。冷凍庫の空きをご用意ください。',
    en: 'It is frozen, so make room in your freezer.',
  },
};

const holdWarning = (holdUntil: string): Wording => ({
  ja: `配送業者の保管期限は${formatDeliveryDay(holdUntil, 'ja')}です。過ぎると返送されます。タップして再配達をご依頼ください。`,
  en: `The carrier holds it until ${formatDeliveryDay(holdUntil, 'en')}, then sends it back. Tap to arrange redelivery.`,
});

export function eventMessage(
  status: ShipmentStatus,
  parcel: { temperature: Temperature; holdUntil: string | null },
): Message {
  const message = onEvent[status];
  if (parcel.holdUntil) return { ...message, body: holdWarning(parcel.holdUntil), tone: 'urgent' };
  const warning = status === 'shipped' ? coolWarnings[parcel.temperature] : undefined;
  return warning ? { ...message, body: warning } : message;
}

/** An event that was overtaken before we heard of it must not read as the latest news. */
export function overtakenEventMessage(status: ShipmentStatus, occurredAt: Date, now: ParcelStatus): Message {
  const [was, is, day] = [parcelStatusNames[status], parcelStatusNames[now], japanDay(occurredAt)];
  return {
    title: { ja: '配送履歴が追加されました', en: 'Delivery history updated' },
    body: {
      ja: `${formatDeliveryDay(day, 'ja')}の「${was.ja}」を追加しました。現在の状況は「${is.ja}」です。`,
      en: `Added for ${formatDeliveryDay(day, 'en')}: ${was.en}. The status now: ${is.en}.`,
    },
  };
}

export function retractionMessage(status: ShipmentStatus, now: ParcelStatus): Message {
  const [was, is] = [parcelStatusNames[status], parcelStatusNames[now]];
  const ofDetails = {
    ja: `「${was.ja}」の追跡番号または日時を訂正しました。寄付の詳細をご確認ください。`,
    en: `The tracking number or date of “${was.en}” was corrected. Please check the donation.`,
  };
  const ofStatus = {
    ja: `「${was.ja}」のお知らせに誤りがありました。現在の状況は「${is.ja}」です。`,
    en: `The update “${was.en}” was a mistake. The status now: ${is.en}.`,
  };
  return {
    title: { ja: '配送状況を訂正しました', en: 'A delivery update was corrected' },
    body: status === now ? ofDetails : ofStatus,
  };
}

export const lastHoldDayMessage = (holdUntil: string): Message => ({
  title: { ja: '返礼品の保管期限は本日までです', en: 'Last day to collect your gift' },
  body: holdWarning(holdUntil),
  tone: 'urgent',
});

/** The donor has just said so themselves, so it is listed and not pushed. */
export const receivedMessage: Message = {
  title: { ja: '返礼品の受け取りを記録しました', en: 'You received your gift' },
  body: {
    ja: 'よろしければ、ご感想をレビューでお聞かせください。',
    en: 'Tell other donors about it in a review.',
  },
  tone: 'good',
};

export const deskMessages = {
  cancelApproved: {
    title: { ja: '寄付のキャンセルが完了しました', en: 'Your donation was cancelled' },
    body: { ja: 'お支払いに使われたカードへ返金します。', en: 'The card you paid with will be refunded.' },
  },
  cancelDeclined: {
    title: { ja: '寄付をキャンセルできませんでした', en: 'Your donation could not be cancelled' },
    body: {
      ja: '発送を止められなかったため、返礼品は予定どおりお届けします。',
      en: 'It was too late to stop the gift, so it is coming as planned.',
    },
  },
  changeApproved: {
    title: { ja: 'お届け内容を変更しました', en: 'Your delivery change was accepted' },
    body: { ja: 'ご依頼の内容でお届けします。', en: 'The gift will come as you asked.' },
    tone: 'good',
  },
  changeDeclined: {
    title: { ja: 'お届け内容を変更できませんでした', en: 'Your delivery could not be changed' },
    body: {
      ja: '元の内容でお届けします。発送後は、配送業者に転送や日時変更をご相談ください。',
      en: 'It is coming as first arranged. Once it ships, ask the carrier about forwarding it or another time.',
    },
    tone: 'urgent',
  },
  resent: {
    title: { ja: '返礼品を再送します', en: 'Your gift will be sent again' },
    body: { ja: '発送前にお届け先をご確認ください。', en: 'Please check the address before it ships.' },
    tone: 'good',
  },
  resendCalledOff: {
    title: { ja: '返礼品の再送を取りやめました', en: 'Your gift will not be sent again after all' },
    body: {
      ja: '最初の荷物のお届けを確認しました。問題がある場合は、寄付の詳細からご連絡ください。',
      en: 'The first parcel has been delivered. If something is wrong, report it from the donation.',
    },
  },
  notResent: {
    title: { ja: '返送された返礼品は再送できません', en: 'Your returned gift will not be sent again' },
    body: {
      ja: '寄付と税の控除には影響ありません。',
      en: 'Your donation and its tax deduction are not affected.',
    },
  },
  reportClosedWhileComing: {
    title: { ja: 'ご連絡いただいた内容を確認しました', en: 'We have looked into your report' },
    body: {
      ja: '返礼品のお届けまで、もうしばらくお待ちください。',
      en: 'Your gift is still coming. Please wait a little longer.',
    },
  },
  reportClosed: {
    title: { ja: 'ご連絡いただいた内容を確認しました', en: 'We have looked into your report' },
    body: {
      ja: '確認の結果、再送は行いません。解決していない場合は、寄付の詳細からもう一度ご連絡ください。',
      en: 'No replacement is being sent. If the problem remains, report it again from the donation.',
    },
  },
} satisfies Record<string, Message>;
