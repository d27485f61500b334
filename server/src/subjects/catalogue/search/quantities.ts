const QUANTITY = /(?<![\d.])(\d+(?:\.\d+)?)(kg|g|ml|[個本枚尾袋缶玉])/g;

/** Each weight, volume or count in a folded text, read whole so that 5kg is not found in 15kg or 1.5kg. */
export const quantitiesIn = (text: string): { written: string; quantity: string }[] =>
  [...text.matchAll(QUANTITY)].map(([written, count, unit]) => ({
    written,
    quantity: unit === 'kg' ? `${Math.round(Number(count) * 1000)}g` : written,
  }));

/** ビール350ml24本 is three words. A sign between two quantities, as in 500g×2袋, is none. */
export const withQuantitiesApart = (text: string): string =>
  text.replace(QUANTITY, ' $& ').replace(/ [×x*+~] /g, ' ');
