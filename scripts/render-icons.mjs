// Renders every icon from assets/icon/mark.svg. The results are committed.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { at } from './lib/paths.mjs';

const mark = readFileSync(at('assets/icon/mark.svg'), 'utf8').replace(/<\/?svg[^>]*>/g, '');
const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="#8B0000"/>`;
const scaled = (scale) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>`;
const silhouette = scaled(1.5).replaceAll('#FFE4E8', 'white').replaceAll('#1A237E', 'black');

const icons = [
  ['assets/icon/icon.png', 1024, ground(0) + mark],
  ['assets/icon/foreground.png', 1024, scaled(0.72)],
  ['assets/icon/splash.png', 512, ground(230) + mark],
  ['assets/icon/favicon.png', 48, ground(230) + scaled(1.25)],
  [
    'assets/icon/notification.png',
    96,
    `<mask id="m">${silhouette}</mask><rect width="1024" height="1024" fill="white" mask="url(#m)"/>`,
  ],
  ['public/icon-192.png', 192, ground(0) + mark],
  ['public/icon-512.png', 512, ground(0) + mark],
];

for (const [file, size, drawing] of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(size, size).png({ palette: true }).toFile(at(file));
}
