/** Every colour, radius and shadow of the phone app and the console. LOOK.md says where each is used. */
export const colors = {
  transparent: 'transparent',
  page: '#FFFFFF',
  ink: '#000000',
  body: '#1F1F1F',
  muted: '#616161',
  line: '#E2E2E2',
  field: '#F4F4F4',
  band: '#282828',
  scrim: '#000000B3',
  accent: '#980775',
  'accent-soft': '#F9EAF5',
  highlight: '#FAE432',
  'highlight-soft': '#FEFADB',
  good: '#2AAD7A',
  'good-text': '#17714E',
  'good-soft': '#E7F6F0',
  bad: '#EF4444',
  'bad-text': '#C21F1F',
  'bad-soft': '#FDEDED',
  caution: '#F5A300',
  'caution-text': '#855400',
  'caution-soft': '#FFF4DE',
  cold: '#2F8FDD',
  'cold-text': '#145C99',
  'cold-soft': '#E7F2FC',
} as const;

export const radii = { small: 6, tile: 10, card: 15, sheet: 24, pill: 26, full: 9999 } as const;

export const shadows = {
  raised: '0 4px 16px rgba(0, 0, 0, 0.1)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.22)',
  bar: '0 -2px 10px rgba(0, 0, 0, 0.06)',
} as const;

export type ColorName = keyof typeof colors;
