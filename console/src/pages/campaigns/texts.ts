import { defineTexts } from '@/i18n';

export const titles = {
  campaigns: { ja: 'キャンペーン', en: 'Campaigns' },
  points: { ja: 'ポイント', en: 'Points' },
};

export const useTexts = defineTexts('campaigns', {
  ...titles,
  campaignsLead: {
    ja: '期間中にエントリーして寄付した人に、寄付額に応じたポイントを付与します。',
    en: 'Donors who enter and then pay within the period earn a share of their donation in points.',
  },
  newCampaign: { ja: 'キャンペーンを作成', en: 'New campaign' },
  noCampaigns: { ja: 'キャンペーンはまだありません。', en: 'No campaigns yet.' },
  title: { ja: 'キャンペーン名', en: 'Title' },
  startAt: { ja: '開始（日本時間）', en: 'Starts (Japan time)' },
  endAt: { ja: '終了（日本時間）', en: 'Ends (Japan time)' },
  rate: { ja: '還元率', en: 'Rate' },
  rateField: { ja: '還元率（%）', en: 'Rate (%)' },
  rateHint: { ja: '最大14%', en: 'At most 14%' },
  cap: { ja: '1人あたりの上限ポイント', en: 'Most points per donor' },
  status: { ja: '状態', en: 'Status' },
  upcoming: { ja: '開催予定', en: 'Upcoming' },
  active: { ja: '開催中', en: 'Running' },
  ended: { ja: '終了', en: 'Ended' },
  pointsRule: {
    ja: '2025年10月1日から、自治体は、寄付者にポイントを付与するポータルサイトを通じて寄付を募集することが禁止されています。キャンペーンを公開すると、掲載している自治体がふるさと納税の指定を取り消されるおそれがあります。',
    en: 'Since 1 October 2025, Japan bars municipalities from collecting donations through portals that grant points to donors. Publishing a campaign can put the listed municipalities’ place in the hometown tax scheme at risk.',
  },
  acknowledge: {
    ja: 'このルールを確認したうえで公開します',
    en: 'I have read this rule and choose to publish',
  },
  publish: { ja: '公開する', en: 'Publish' },
  published: { ja: 'キャンペーンを公開しました', en: 'Campaign published' },
  end: { ja: '今すぐ終了', en: 'End now' },
  endQuestion: { ja: '「{{title}}」を今すぐ終了しますか？', en: 'End “{{title}}” now?' },
  endDetail: {
    ja: '付与済みのポイントは残ります。再開はできません。',
    en: 'Points already granted stay. It cannot be restarted.',
  },

  pointsLead: {
    ja: '寄付者のポイントを確認し、利用や失効を記録します。',
    en: "Look up a donor's points, and record some as used or expired.",
  },
  donor: { ja: '寄付者のメールアドレスまたは受付番号', en: "Donor's email address or receipt number" },
  searchFirst: {
    ja: '寄付者を検索すると、残高と履歴が表示されます。',
    en: 'Search for a donor to see their balance and history.',
  },
  balance: { ja: '残高 {{points}}ポイント', en: 'Balance: {{points}} points' },
  noHistory: { ja: 'この寄付者にポイントの履歴はありません。', en: 'This donor has never had points.' },
  at: { ja: '日時', en: 'When' },
  reason: { ja: '区分', en: 'Reason' },
  change: { ja: '増減', en: 'Change' },
  campaignTitle: { ja: 'キャンペーン', en: 'Campaign' },
  campaign: { ja: '獲得', en: 'Earned' },
  reversed: { ja: 'キャンセルによる取消', en: 'Donation cancelled' },
  used: { ja: '利用', en: 'Used' },
  expired: { ja: '失効', en: 'Expired' },
  spend: { ja: '利用・失効を記録', en: 'Record used or expired' },
  amount: { ja: '差し引くポイント', en: 'Points to take off' },
  record: { ja: '記録する', en: 'Record' },
  recorded: { ja: '記録しました', en: 'Recorded' },
});
