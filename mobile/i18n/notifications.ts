import { translations } from './translations';

export const notifications = translations({
  ja: {
    title: 'お知らせ',
    announcement: '運営からのお知らせ',
    forYou: 'あなた宛て',
    unread: '未読',
    markAllRead: 'すべて既読にする',
    empty: 'お知らせはまだありません',
    emptyDetail: '返礼品の配送状況や、控除手続きの期限をここでお知らせします。',
    signInPrompt: 'ログインすると、返礼品の配送状況や控除手続きの期限をお知らせします。',
    denied: {
      title: '通知がオフになっています',
      message:
        '発送やご不在のお知らせを見逃さないよう、通知を許可してください。この一覧には引き続き届きます。',
      action: '設定を開く',
    },
    settings: {
      title: '通知設定',
      note: '配送状況・期限・運営からのお知らせは、オフにしても「お知らせ」一覧で確認できます。',
      shipment: { label: '返礼品の配送状況', detail: '発送、配達中、ご不在、お届け完了など' },
      deadline: { label: '控除手続きの期限', detail: '手続きが残っているとき、期限の14日前と3日前' },
      balance: { label: '寄付可能額のお知らせ', detail: '寄付可能額が残っているとき、12月に1回' },
      announcement: { label: '運営からのお知らせ', detail: 'キャンペーンやサービスのご案内' },
    },
  },
  en: {
    title: 'Notifications',
    announcement: 'Announcement',
    forYou: 'For you',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    empty: 'No notifications yet',
    emptyDetail: 'Delivery news and deduction deadlines will appear here.',
    signInPrompt: 'Sign in to get delivery news and reminders of deduction deadlines.',
    denied: {
      title: 'Notifications are turned off',
      message: 'Allow them so that you hear about a missed delivery in time. News still appears in the app.',
      action: 'Open settings',
    },
    settings: {
      title: 'Notification settings',
      note: 'Delivery news, deadlines and announcements still appear in Notifications when their pushes are off.',
      shipment: { label: 'Delivery news', detail: 'Shipped, out for delivery, missed, delivered' },
      deadline: { label: 'Deduction deadlines', detail: '14 and 3 days before, while steps are open' },
      balance: { label: 'Remaining balance', detail: 'Once in December, if any is left' },
      announcement: { label: 'Announcements', detail: 'Campaigns and news of the service' },
    },
  },
});
