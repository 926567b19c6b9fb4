import { times } from 'lodash';

import type { Canvas } from '@/scripts/illustrations/raster/canvas';
import {
  blurField,
  clampUnit,
  createField,
  type Field,
  sampleField,
  sampleNoise,
  smoothStep,
} from '@/scripts/illustrations/raster/field';
import { GROUND_Y, HEIGHT, WIDTH } from '@/scripts/illustrations/stage';

const BLOOM_SCALE = 4;

/** Mirrors the scene into the ground with ripples, compressed so that the main motif shows in it. */
export function paintReflection(canvas: Canvas, reflectivity: number): void {
  for (let y = GROUND_Y + 1; y < HEIGHT; y++) {
    const depth = y - GROUND_Y;
    for (let x = 0; x < WIDTH; x++) {
      const ripple = sampleNoise(x * 0.7, y * 11);
      const sourceX = Math.min(WIDTH - 1, Math.max(0, Math.round(x + ripple * (14 + depth))));
      const source = (Math.round(GROUND_Y - depth * 2.3) * WIDTH + sourceX) * 3;
      const opacity = reflectivity * smoothStep(0, 10, depth) * (1 - depth / 170) * (1 + ripple);
      for (let channel = 0; channel < 3; channel++) {
        const offset = (y * WIDTH + x) * 3 + channel;
        canvas[offset] += (canvas[source + channel] - canvas[offset]) * opacity;
      }
    }
  }
}

function createBloom(canvas: Canvas, channel: number): Field {
  const highlights = createField(WIDTH / BLOOM_SCALE, HEIGHT / BLOOM_SCALE);
  for (let y = 0; y < HEIGHT; y += 2) {
    for (let x = 0; x < WIDTH; x += 2) {
      const offset = (y * WIDTH + x) * 3;
      const brightness = Math.max(canvas[offset], canvas[offset + 1], canvas[offset + 2]);
      const index = Math.floor(y / BLOOM_SCALE) * highlights.width + Math.floor(x / BLOOM_SCALE);
      highlights.values[index] += (canvas[offset + channel] ** 2 * smoothStep(0.55, 1, brightness)) / 4;
    }
  }
  const [narrow, wide] = [blurField(highlights, 2), blurField(highlights, 11)];
  return { ...narrow, values: narrow.values.map((value, index) => value * 0.26 + wide.values[index] * 0.34) };
}

/** Applies bloom and a vignette, darkens the title area, and returns RGB bytes. */
export function finishCanvas(canvas: Canvas): Uint8ClampedArray {
  const blooms = times(3, (channel) => createBloom(canvas, channel));
  const bytes = new Uint8ClampedArray(canvas.length);
  for (let y = 0; y < HEIGHT; y++) {
    const titleShade = 1 - smoothStep(GROUND_Y - 20, HEIGHT, y) * 0.4;
    for (let x = 0; x < WIDTH; x++) {
      const vignette = 1 - smoothStep(0.12, 0.62, (x / WIDTH - 0.5) ** 2 + (y / HEIGHT - 0.48) ** 2) * 0.6;
      for (let channel = 0; channel < 3; channel++) {
        const offset = (y * WIDTH + x) * 3 + channel;
        const value = clampUnit(canvas[offset]);
        const bloom = sampleField(blooms[channel], x / BLOOM_SCALE, y / BLOOM_SCALE);
        bytes[offset] = (value + (1 - value) * bloom) * vignette * titleShade * 255;
      }
    }
  }
  return bytes;
}
