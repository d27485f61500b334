import { defineTexts } from '@/i18n';

export const title = { ja: 'レビュー', en: 'Reviews' };

export const useTexts = defineTexts('reviews', {
  reviews: title,
  lead: {
    ja: '非公開にしたレビューは返礼品のページと評価から外れます。投稿者本人には引き続き表示されます。',
    en: "A hidden review leaves its gift's page and rating. Its author still sees it.",
  },
  visibility: { ja: '公開状態', en: 'Visibility' },
  shown: { ja: '公開中', en: 'Shown' },
  hidden: { ja: '非公開', en: 'Hidden' },
  hide: { ja: '非公開にする', en: 'Hide' },
  show: { ja: '再公開する', en: 'Show again' },
  nowHidden: { ja: 'レビューを非公開にしました', en: 'Review hidden' },
  nowShown: { ja: 'レビューを再公開しました', en: 'Review shown again' },
  gift: { ja: '返礼品', en: 'Gift' },
  allGifts: { ja: 'すべての返礼品に戻す', en: 'Show all gifts' },
  review: { ja: '内容', en: 'Review' },
  stars: { ja: '星{{stars}}つ', en: '{{stars}} of 5 stars' },
  demo: { ja: 'デモ', en: 'Demo' },
  empty: { ja: '該当するレビューはありません。', en: 'No reviews match.' },
});
