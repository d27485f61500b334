// Draws the app's icons from its own drawing of a town. Run with `npm run icons -w mobile`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../../theme/tokens.ts';
import shapes from '../components/common/feedback/drawings.ts';

const CENTRE = { x: 84, y: 70 };

/** `span` is how many of the drawing's units fit across the picture. */
function town({ span, ground = 'none', paint = (fill) => fill, outline = colors.band }) {
  const [x, y] = [CENTRE.x - span / 2, CENTRE.y - span / 2];
  const paths = shapes.drawings.town.map(([path, fill]) => `<path d="${path}" fill="${paint(fill)}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${x} ${y} ${span} ${span}">
    <rect x="${x}" y="${y}" width="${span}" height="${span}" fill="${ground}"/>
    <g stroke="${outline}" stroke-width="3" stroke-linejoin="round">${paths.join('')}</g></svg>`;
}

const onYellow = (fill) => (fill === colors.highlight ? colors.accent : fill);
const icon = town({ span: 128, ground: colors.highlight, paint: onYellow });
const pictures = {
  'icon.png': [icon, 1024],
  'favicon.png': [icon, 96],
  'icon-foreground.png': [town({ span: 196, paint: onYellow }), 1024],
  'splash.png': [town({ span: 150 }), 512],
  'notification.png': [town({ span: 108, paint: () => colors.page, outline: colors.page }), 96],
};

for (const [name, [svg, size]] of Object.entries(pictures)) {
  const file = fileURLToPath(new URL(`../assets/images/${name}`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(file);
}
