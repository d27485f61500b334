import { defineTexts } from '@/i18n';

export const useAttentionTexts = defineTexts('shipmentAttention', {
  title: { ja: '要対応', en: 'Needs attention' },
  none: { ja: '対応が必要なものはありません。', en: 'Nothing needs attention.' },
  since: { ja: '受付日時', en: 'Since' },
  what: { ja: '内容', en: 'What' },

  cancel_request: { ja: 'キャンセル依頼', en: 'Cancellation request' },
  change_request: { ja: 'お届け内容の変更依頼', en: 'Change request' },
  problem_report: { ja: '寄付者からの連絡', en: "Donor's report" },
  carrier_problem: { ja: '配送業者が調査中', en: 'Carrier problem' },
  returned: { ja: '返送', en: 'Returned' },
  two_labels: { ja: '送り状の重複', en: 'Two labels for one parcel' },
  twoLabelsAdvice: {
    ja: '荷物のページで、使わない送り状の「発送済み」を取り消してください。',
    en: 'On the parcel’s page, retract the “Shipped” of the label that is not used.',
  },
  arrived_before_resend: { ja: '再送の前に元の荷物が配達完了', en: 'Delivered before its re-send left' },
  event_for_unpaid: { ja: '未決済の寄付への配送記録', en: 'Event for an unpaid donation' },
  event_for_cancelled: { ja: 'キャンセル済みの寄付への配送記録', en: 'Event for a cancelled donation' },

  approve: { ja: '承認', en: 'Approve' },
  decline: { ja: 'お断り', en: 'Decline' },
  resend: { ja: '再送する', en: 'Send again' },
  call_off: { ja: '再送を中止', en: 'Call off the re-send' },
  close: { ja: '完了にする', en: 'Close' },
  settled: { ja: '対応済みにしました。', en: 'Settled.' },

  approveQuestion: {
    ja: '{{reference}} の依頼を承認しますか？',
    en: 'Approve the request for {{reference}}?',
  },
  declineQuestion: {
    ja: '{{reference}} の依頼をお断りしますか？',
    en: 'Decline the request for {{reference}}?',
  },
  resendQuestion: { ja: '{{reference}} を再送しますか？', en: 'Send {{reference}} again?' },
  call_offQuestion: {
    ja: '{{reference}} の再送を中止しますか？',
    en: 'Call off the re-send of {{reference}}?',
  },
  closeQuestion: { ja: '{{reference}} の件を完了にしますか？', en: 'Close this item for {{reference}}?' },
  refundWarning: {
    ja: '寄付をキャンセルして返金します。発送を止めたことを事業者に確認してから承認してください。',
    en: 'This cancels the donation and refunds it. Approve only once the supplier has confirmed that the parcel is stopped.',
  },
  changeWarning: {
    ja: '事業者に変更内容を伝えてから承認してください。',
    en: 'Approve once the supplier has the new details.',
  },
  resendEffect: {
    ja: '代わりの荷物が「準備待ち」に追加され、寄付者にお知らせが届きます。',
    en: 'A replacement joins “To prepare”, and the donor is told.',
  },
  callOffWarning: {
    ja: '再送の荷物が出力済みの場合は、発送を止めたことを事業者に確認してください。寄付者にお知らせが届きます。',
    en: 'If the replacement has been exported, have the supplier stop it first. The donor is told.',
  },
  noResendEffect: {
    ja: '再送は行わず、確認が終わったことを寄付者にお知らせします。',
    en: 'No replacement is sent, and the donor is told that you have looked into it.',
  },
  declineEffect: {
    ja: '寄付者には、予定どおりお届けすることをお知らせします。',
    en: 'The donor is told that the gift is coming as planned.',
  },
});
