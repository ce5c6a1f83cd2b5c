import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS = 'assets';
const MARKER_SIZE = 40;
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

const drawing = (name: string): string =>
  readFileSync(path.join(ASSETS, 'art', `${name}.svg`), 'utf8');

const drawingsIn = (folder: string): string[] =>
  readdirSync(path.join(ASSETS, 'art', folder)).map(file => `${folder}/${path.parse(file).name}`);

const render = (name: string, svg: string, width: number): void => {
  const file = path.join(ASSETS, `${name}.png`);
  const picture = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, picture.render().asPng());
};

/** Shapes of the 96-unit logo, centred in a square of the given side. */
const inSquare = (side: number, shapes: string): string => {
  const corner = 48 - side / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${corner} ${corner} ${side} ${side}">${shapes}</svg>`;
};

const renderLogos = (): void => {
  const [tile, pin, rupee] = drawing('logo').match(/<(?:rect|path) [^>]+>/g) ?? [];
  if (!tile || !pin || !rupee) throw new Error('logo.svg must hold a tile, a pin and a rupee.');
  const whitePin = pin.replace(/fill="[^"]+"/, 'fill="#FFF"');
  const blackRupee = rupee.replace(/stroke="[^"]+"/, 'stroke="#000"');
  const stencil = `<mask id="cut">${whitePin}${blackRupee}</mask><g mask="url(#cut)">${whitePin}</g>`;

  render('logo-pin', inSquare(72, pin + rupee), 288);
  // Phones round the icon's corners themselves.
  render('icon', inSquare(96, tile.replace(/rx="\d+"/, '') + pin + rupee), 1024);
  // Android may crop these to the middle 61%.
  render('adaptive-icon', inSquare(140, pin + rupee), 1024);
  render('monochrome-icon', inSquare(140, stencil), 1024);
  render('notification-icon', inSquare(72, stencil), 96);
  render('splash', inSquare(112, pin + rupee), 1024);
};

renderLogos();
for (const name of drawingsIn('vehicles')) render(name, drawing(name), 576);
for (const name of drawingsIn('markers')) {
  for (const [suffix, scale] of Object.entries(DENSITIES)) {
    render(name + suffix, drawing(name), MARKER_SIZE * scale);
  }
}
