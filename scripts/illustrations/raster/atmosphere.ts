import { createRamp, parseColor, sampleRamp } from '@/scripts/illustrations/palette';
import {
  blendPixel,
  type Canvas,
  getIllumination,
  screenPixel,
  withGradients,
} from '@/scripts/illustrations/raster/canvas';
import {
  blurField,
  clampUnit,
  type Field,
  rasterizeField,
  sampleField,
  sampleNoise,
  smoothStep,
} from '@/scripts/illustrations/raster/field';
import { HEIGHT, HORIZON_Y, type Stage, WIDTH } from '@/scripts/illustrations/stage';

export function paintSky(canvas: Canvas, stage: Stage): void {
  const ramp = createRamp(stage.ambience);
  const lightColor = parseColor(stage.hue[1]);
  const [offsetX, offsetY] = [stage.random(0, 512), stage.random(0, 512)];
  for (let y = 0; y < HEIGHT; y++) {
    const gradient = 0.16 + (y / HORIZON_Y) ** 1.6 * 0.85;
    // Clouds flatten toward the horizon.
    const cloudY = offsetY + y * 0.8 + y * y * 0.0016;
    for (let x = 0; x < WIDTH; x++) {
      const density = sampleNoise(offsetX + x * 0.36, cloudY);
      const cloud = smoothStep(-0.04, 0.2, density);
      const litEdge = clampUnit((density - sampleNoise(offsetX + x * 0.36, cloudY + 7)) * 7) * cloud;
      blendPixel(canvas, x, y, sampleRamp(ramp, gradient + cloud * 0.1 + litEdge * 0.16), 1);
      screenPixel(canvas, x, y, lightColor, getIllumination(stage, x, y, 270) * (0.2 + cloud * 0.14 + litEdge * 0.3));
    }
  }
}

/** Volumetric layers have no hard edges, so they are rasterized at half resolution. */
async function rasterizeDensity(stage: Stage, content: string, blurRadius: number): Promise<Field> {
  const scaledContent = withGradients(stage, `<g transform="scale(0.5)">${content}</g>`);
  return blurField(await rasterizeField(scaledContent, WIDTH / 2, HEIGHT / 2), blurRadius);
}

/** Paints grayscale SVG content as turbulent energy: gray takes the hue's dark shade and white its hottest. */
export async function paintPlasma(canvas: Canvas, stage: Stage, content: string): Promise<void> {
  if (!content) return;
  const density = await rasterizeDensity(stage, content, 2);
  const ramp = createRamp([stage.hue[0], ...stage.hue, '#FFFFFF']);
  const offset = stage.random(0, 512);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const shiftX = sampleNoise(offset + x * 1.3, y * 0.9);
      const shiftY = sampleNoise(x * 1.5 + 200, offset + y * 0.9);
      const base = sampleField(density, x / 2 + shiftX * 26, y / 2 + shiftY * 36);
      if (base < 0.01) continue;
      const filament = 0.16 - Math.abs(sampleNoise(x * 1.4 + shiftY * 90, y * 0.9 + shiftX * 90));
      const heat = base * (0.92 + filament * 1.5 * (1.15 - base));
      blendPixel(canvas, x, y, sampleRamp(ramp, heat * 0.74 + 0.16), smoothStep(0, 0.5, heat) * 0.96);
    }
  }
}

/** Paints grayscale SVG content as billowing vapor that is lit from above. */
export async function paintSmoke(canvas: Canvas, stage: Stage, content: string): Promise<void> {
  if (!content) return;
  const density = await rasterizeDensity(stage, content, 3);
  const ramp = createRamp([stage.ambience[0], stage.ambience[1], stage.hue[1], stage.hue[2]]);
  const getThickness = (x: number, y: number): number => {
    const base = sampleField(density, x / 2, y / 2);
    return base < 0.01 ? 0 : base * (0.72 + Math.abs(sampleNoise(x * 0.6, y * 0.75)) * 1.7);
  };
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const thickness = getThickness(x, y);
      if (thickness === 0) continue;
      const tone = 0.42 + (thickness - getThickness(x - 3, y - 9)) * 0.75 + getIllumination(stage, x, y, 300) * 0.3;
      blendPixel(canvas, x, y, sampleRamp(ramp, tone), smoothStep(0.08, 0.75, thickness) * 0.9);
    }
  }
}
