export const categoryNames = {
  rice: { ja: '米', en: 'Rice' },
  meat: { ja: '肉', en: 'Meat' },
  seafood: { ja: '魚介', en: 'Seafood' },
  fruit: { ja: '果物', en: 'Fruit' },
  other: { ja: 'その他', en: 'Other' },
};
