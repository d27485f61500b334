import { defineTexts } from '@/i18n';

export const title = { ja: 'お知らせ', en: 'Announcements' };

export const useTexts = defineTexts('notifications', {
  announcements: title,
  lead: {
    ja: '寄付者のアプリの「お知らせ」に表示され、プッシュ通知も届きます。',
    en: "They appear in donors' Notifications, and are pushed.",
  },
  writeToEveryone: { ja: '全員へのお知らせを作成', en: 'Announce to everyone' },
  writeToDonor: { ja: '個別のお知らせを作成', en: 'Write to one donor' },
  publishToEveryone: { ja: '全員に配信する', en: 'Publish to everyone' },
  sendToDonor: { ja: 'この寄付者に配信する', en: 'Send to this donor' },
  everyoneNote: {
    ja: 'すぐに全員へ配信され、取り消せません。件名はプッシュ通知にそのまま表示されます。',
    en: 'It goes to every donor at once and cannot be taken back. The title is the text of the push.',
  },
  donorNote: {
    ja: 'すぐに配信され、取り消せません。プッシュ通知に件名と本文は含まれません。',
    en: 'It goes at once and cannot be taken back. The push leaves out the title and the message.',
  },
  published: { ja: 'お知らせを配信しました', en: 'Announcement published' },
  recipient: { ja: '寄付者のメールアドレスまたは受付番号', en: "Donor's email address or receipt number" },
  title: { ja: '件名', en: 'Title' },
  body: { ja: '本文', en: 'Message' },
  publishedAt: { ja: '配信日時', en: 'Published' },
  audience: { ja: '宛先', en: 'To' },
  everyone: { ja: '全員', en: 'Everyone' },
  donor: { ja: '個別', en: 'One donor' },
  empty: {
    ja: 'お知らせはまだありません。上のボタンから作成できます。',
    en: 'No announcements yet. Write one with the buttons above.',
  },
});
