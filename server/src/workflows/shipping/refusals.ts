import { problem } from '../../platform/problems';

export const donorErased = problem(409, 'donor_erased', {
  ja: '寄付者のデータが削除されているため、この寄付には記録できません。',
  en: "The donor's data has been erased, so nothing can be recorded for this donation.",
});

export const parcelNeeded = problem(422, 'parcel_needed', {
  ja: 'この寄付には複数の荷物があります。枝番（-1、-2 など）で荷物を指定してください。',
  en: 'This donation has several parcels. Say which, by its number or its reference (ending in -1, -2, …).',
});

export const unknownParcel = problem(422, 'unknown_parcel', {
  ja: 'この寄付に、その番号の荷物はありません。',
  en: 'This donation has no such parcel.',
});

export const badTrackingNo = problem(400, 'bad_tracking_number', {
  ja: '追跡番号が正しくありません。',
  en: 'The tracking number is not valid.',
});

export const eventInFuture = problem(400, 'event_in_future', {
  ja: '未来の日時です。先の日付を指定できるのは「発送済み」だけです（1年先まで）。',
  en: 'That time is in the future. Only "shipped" may be dated ahead, by up to a year.',
});

export const tooManyEvents = problem(422, 'too_many_events', {
  ja: '1つの荷物に記録できる履歴は200件までです。',
  en: 'A parcel takes at most 200 events.',
});

export const donationNotPaid = problem(409, 'donation_not_paid', {
  ja: 'この寄付は未決済またはキャンセル済みのため、反映せず「要対応」に追加します。',
  en: 'This donation is unpaid or cancelled, so the event changes nothing and goes to "Needs attention".',
});

export const donationCancelled = problem(409, 'donation_cancelled', {
  ja: 'この寄付はキャンセルされています。',
  en: 'This donation has been cancelled.',
});

export const parcelAlreadyShipped = problem(409, 'parcel_shipped', {
  ja: 'この荷物はすでに発送されています。転送や日時の変更は配送業者へご相談ください。',
  en: 'This parcel has already shipped. Ask the carrier about forwarding it or another time.',
});

export const parcelNotOnTheWay = problem(409, 'parcel_not_on_the_way', {
  ja: 'この操作は、発送済みの荷物にだけ行えます。',
  en: 'That is possible only for a parcel that has shipped and is still expected.',
});

export const alreadyReported = problem(409, 'already_reported', {
  ja: 'この荷物についてはご連絡を受け付けています。確認が終わるまでお待ちください。',
  en: 'We already have your report on this parcel, and will tell you what we find.',
});

export const cannotResend = problem(409, 'cannot_resend', {
  ja: '再送できるのは、発送済みで、まだ再送していない荷物だけです。',
  en: 'Only a parcel that has shipped, and has not been replaced, can be sent again.',
});

export const resendHasLeft = problem(409, 'resend_shipped', {
  ja: '再送の荷物はすでに発送されています。この件は完了にしてください。',
  en: 'The replacement has already shipped. Close this item instead.',
});

export const alreadySettled = problem(409, 'already_settled', {
  ja: 'この件はすでに対応済みです。',
  en: 'This has already been settled.',
});

export const wrongSettlement = problem(422, 'wrong_settlement', {
  ja: 'この件には、その対応は選べません。',
  en: 'This kind of item cannot be settled that way.',
});

export const tooLateToCancel = problem(409, 'already_shipped', {
  ja: 'すでに発送されているため、キャンセルできません。',
  en: 'The gift has shipped, so the donation cannot be cancelled.',
});

export const nothingToExport = problem(409, 'nothing_to_export', {
  ja: '条件に合う未出力の荷物はありません。',
  en: 'No unexported parcel matches.',
});

export const notInEncoding = problem(422, 'not_in_shift_jis', {
  ja: 'Shift_JIS にない文字が含まれています。',
  en: 'The file holds a character that Shift_JIS lacks.',
});
