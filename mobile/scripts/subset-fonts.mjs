// Cuts Noto Sans JP (5.5 MB a weight) down to what Japanese names, places and gifts are written with.
// Anything else falls back to the system's font. Run with `npm run fonts -w mobile`.
import { Buffer } from 'node:buffer';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import subsetFont from 'subset-font';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const inPackage = (path) => new URL(import.meta.resolve(`@expo-google-fonts/noto-sans-jp/${path}`));
const inAssets = (name) => new URL(`../assets/fonts/${name}`, import.meta.url);

// In Shift JIS, these lead bytes hold the symbols, kana and kanji of JIS levels 1 and 2.
const jisLevels1And2 = [...range(0x81, 0x9f), ...range(0xe0, 0xea)].flatMap((lead) =>
  range(0x40, 0xfc).map((trail) => iconv.decode(Buffer.from([lead, trail]), 'cp932')),
);
const latinAndHalfWidthKana = [...range(0x20, 0x7e), ...range(0xa0, 0xff), ...range(0xff61, 0xff9f)];
const text = `${jisLevels1And2.join('')}${String.fromCodePoint(...latinAndHalfWidthKana)}髙﨑𠮷〜−–—•✕āīūēōŌ`;

for (const [weight, source] of Object.entries({ Regular: '400Regular', Bold: '700Bold' })) {
  const whole = await readFile(inPackage(`${source}/NotoSansJP_${source}.ttf`));
  await writeFile(
    inAssets(`NotoSansJP-${weight}.ttf`),
    await subsetFont(whole, text, { targetFormat: 'truetype', noLayoutClosure: true }),
  );
}
await copyFile(inPackage('LICENSE_FONT'), inAssets('OFL.txt'));
