// Renders each SVG in assets/ to a PNG beside it, at the size that the SVG declares.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

for (const fileName of readdirSync('assets').filter((name) => name.endsWith('.svg'))) {
  const image = new Resvg(readFileSync(`assets/${fileName}`)).render();
  writeFileSync(`assets/${fileName.replace(/svg$/, 'png')}`, image.asPng());
}
