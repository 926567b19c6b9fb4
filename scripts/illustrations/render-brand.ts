import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { drawBrandMark } from '@/scripts/illustrations/quill';

const OUTPUT_DIRECTORY = 'assets/brand';
const BACKGROUND_COLOR = '#151718';
const DEFINITIONS = `<defs>
  <linearGradient id="gold" x1="0" y1="0" x2="0.3" y2="1">
    <stop stop-color="#FBE9A7"/><stop offset="0.5" stop-color="#D4AF37"/><stop offset="1" stop-color="#B98D1F"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#F3D26B" stop-opacity="0.55"/><stop offset="0.35" stop-color="#D4AF37" stop-opacity="0.16"/>
    <stop offset="1" stop-color="#D4AF37" stop-opacity="0"/>
  </radialGradient>
</defs>`;

function createImage(content: string, scale: number): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    ${DEFINITIONS}<g transform="scale(${scale})">${content}</g></svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function renderBrandImages(): Promise<void> {
  const mark = drawBrandMark('url(#gold)', '#FFF6D6');
  const glowingMark = `<circle cx="-148" cy="172" r="190" fill="url(#glow)"/>${mark}`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await createImage(glowingMark, 1.5).flatten({ background: BACKGROUND_COLOR }).toFile(`${OUTPUT_DIRECTORY}/icon.png`);
  // Android's safe zone is a circle of 66/108 of the canvas: a radius of 313 pixels.
  await createImage(glowingMark, 0.92).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`);
  await createImage(drawBrandMark('#FFFFFF', '#FFFFFF'), 0.92).toFile(`${OUTPUT_DIRECTORY}/monochrome-icon.png`);
  await createImage(mark, 1.55).toFile(`${OUTPUT_DIRECTORY}/splash-icon.png`);
}

void renderBrandImages();
