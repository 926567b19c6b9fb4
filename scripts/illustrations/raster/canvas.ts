import { type Color, parseColor } from '@/scripts/illustrations/palette';
import { rasterizeSvg, sampleNoise } from '@/scripts/illustrations/raster/field';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';

/** WIDTH × HEIGHT pixels of interleaved RGB, each channel from 0 to 1. */
export type Canvas = Float32Array;

export function createCanvas(): Canvas {
  return new Float32Array(WIDTH * HEIGHT * 3);
}

export function blendPixel(canvas: Canvas, x: number, y: number, color: Color, opacity: number): void {
  const offset = (y * WIDTH + x) * 3;
  canvas[offset] += (color[0] - canvas[offset]) * opacity;
  canvas[offset + 1] += (color[1] - canvas[offset + 1]) * opacity;
  canvas[offset + 2] += (color[2] - canvas[offset + 2]) * opacity;
}

/** Applies the screen blend mode, which only brightens. */
export function screenPixel(canvas: Canvas, x: number, y: number, color: Color, opacity: number): void {
  const offset = (y * WIDTH + x) * 3;
  canvas[offset] += (1 - canvas[offset]) * color[0] * opacity;
  canvas[offset + 1] += (1 - canvas[offset + 1]) * color[1] * opacity;
  canvas[offset + 2] += (1 - canvas[offset + 2]) * color[2] * opacity;
}

/** Returns the intensity of the focus's light at a pixel: 1 at the focus and 1/4 at the given radius. */
export function getIllumination({ focus }: Stage, x: number, y: number, radius: number): number {
  const attenuation = 1 + ((x - focus.x) ** 2 + (y - focus.y) ** 2) / radius ** 2;
  return 1 / (attenuation * attenuation);
}

/** Defines the paint servers that layers refer to as url(#…). */
function defineGradients({ hue, ambience }: Stage): string {
  const defineStop = (offset: number, color: string, opacity: number): string =>
    `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  return `<defs>
    <radialGradient id="spot">${defineStop(0, '#FFF', 1)}${defineStop(0.45, '#FFF', 0.5)}${defineStop(1, '#FFF', 0)}</radialGradient>
    <radialGradient id="glow">${defineStop(0, hue[2], 1)}${defineStop(0.3, hue[1], 0.5)}${defineStop(1, hue[1], 0)}</radialGradient>
    <radialGradient id="shell">${defineStop(0.55, hue[1], 0.03)}${defineStop(0.9, hue[1], 0.35)}${defineStop(1, hue[2], 0.85)}</radialGradient>
    <linearGradient id="mist" x2="0" y2="1">${defineStop(0, ambience[2], 0)}${defineStop(0.7, ambience[2], 1)}${defineStop(1, ambience[2], 0)}</linearGradient>
    <linearGradient id="rising" x2="0" y2="1">${defineStop(0, hue[1], 0)}${defineStop(1, hue[1], 1)}</linearGradient>
    <linearGradient id="falling" x2="0" y2="1">${defineStop(0, hue[2], 1)}${defineStop(1, hue[1], 0)}</linearGradient>
  </defs>`;
}

export function withGradients(stage: Stage, content: string): string {
  return defineGradients(stage) + content;
}

/** Paints self-luminous SVG content without shading. */
export async function paintLight(canvas: Canvas, stage: Stage, content: string): Promise<void> {
  if (!content) return;
  const bytes = await rasterizeSvg(withGradients(stage, content), WIDTH, HEIGHT);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const opacity = bytes[index * 4 + 3] / 255;
    if (opacity === 0) continue;
    for (let channel = 0; channel < 3; channel++) {
      canvas[index * 3 + channel] += (bytes[index * 4 + channel] / 255 - canvas[index * 3 + channel]) * opacity;
    }
  }
}

/** Paints SVG content as matter: mottled, lit by the focus, and rim-lit on the edges that face it. */
export async function paintMatter(canvas: Canvas, stage: Stage, content: string): Promise<void> {
  if (!content) return;
  const bytes = await rasterizeSvg(withGradients(stage, content), WIDTH, HEIGHT);
  const lightColor = parseColor(stage.hue[1]);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const index = y * WIDTH + x;
      const opacity = bytes[index * 4 + 3] / 255;
      if (opacity === 0) continue;
      const neighbor = (index + Math.sign(stage.focus.y - y) * 2 * WIDTH + Math.sign(stage.focus.x - x) * 2) * 4;
      const edge = (bytes[neighbor + 1] - bytes[index * 4 + 1]) / 90 + (opacity - bytes[neighbor + 3] / 255) * 0.7;
      const rim = Math.min(0.6, Math.max(0, edge)) * getIllumination(stage, x, y, 430);
      const mottling = 1 + sampleNoise(x * 1.3, y * 2.4) * 0.42;
      const illumination = getIllumination(stage, x, y, 330);
      for (let channel = 0; channel < 3; channel++) {
        const albedo = (bytes[index * 4 + channel] / 255) * mottling;
        const lit = albedo + lightColor[channel] * (illumination * (0.1 + albedo * 0.9) + rim * 0.7);
        canvas[index * 3 + channel] += (Math.min(1, lit) - canvas[index * 3 + channel]) * opacity;
      }
    }
  }
}
