import { colors } from '@theme/tokens';

const { page, highlight, accent, good, bad, transparent: none } = colors;
const disc = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** Each drawing is a few outlined shapes, as a path and its fill, on a grid of 160 by 128. */
export const drawings = {
  gift: [
    ['M50 62h60v42H50z', page],
    ['M45 48h70v15H45z', highlight],
    ['M74 48h12v56H74z', accent],
    ['M80 48c-5-18-24-20-22-8 1 7 13 8 22 8c5-18 24-20 22-8-1 7-13 8-22 8z', accent],
  ],
  parcel: [
    ['M80 32l34 15v40l-34 17-34-17V47z', highlight],
    ['M80 32l34 15-34 16-34-16z', page],
    ['M58 42l34 15v14l10-5V53L68 37z', accent],
    ['M80 63v41M55 79l12 6', none],
  ],
  search: [
    ['M92 84l7-7 20 20a5 5 0 0 1-7 7z', accent],
    [disc(74, 59, 29), highlight],
    [disc(74, 59, 20), page],
    ['M63 57a12 12 0 0 1 9-9', none],
  ],
  bell: [
    [disc(80, 94, 9), accent],
    ['M50 91c7-7 8-15 8-29a22 22 0 0 1 44 0c0 14 1 22 8 29z', highlight],
    ['M80 40v-7M46 52q2-9 9-15M114 52q-2-9-9-15', none],
  ],
  heart: [
    ['M80 102C34 74 44 38 64 38c8 0 13 5 16 11 3-6 8-11 16-11 20 0 30 36-16 64z', accent],
    [disc(108, 88, 11), highlight],
  ],
  town: [
    ['M62 100l32-62h14l26 62z', page],
    ['M94 38h14l8 19-8-4-7 7-7-7-8 1z', accent],
    ['M42 74h44v30H42z', page],
    ['M34 76l30-26 30 26z', highlight],
    ['M58 86h12v18H58z', accent],
  ],
  papers: [
    ['M53 32h40l14 14v58H53z', page],
    ['M93 32v14h14z', highlight],
    ['M63 56h22M63 68h34M63 80h18', none],
    [disc(104, 92, 14), accent],
  ],
  trouble: [
    ['M56 90a17 17 0 0 1-2-34 25 25 0 0 1 48-4 19 19 0 0 1 2 38z', page],
    ['M80 68l21 36H59z', highlight],
    ['M80 82v9M80 97v1', none],
  ],
  success: [
    [disc(80, 66, 34), good],
    ['M62 67l6-6 8 8 17-17 6 6-23 23z', page],
  ],
  failure: [
    [disc(80, 66, 34), bad],
    ['M76 47h8v25h-8z', page],
    [disc(80, 82, 5), page],
  ],
} satisfies Record<string, [path: string, fill: string][]>;

export type DrawingName = keyof typeof drawings;
