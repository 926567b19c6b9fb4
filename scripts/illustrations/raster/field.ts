import sharp from 'sharp';

import { createRandom } from '@/scripts/illustrations/random';

/** A single-channel image in row-major order. */
export interface Field {
  width: number;
  height: number;
  values: Float32Array;
}

const NOISE_SIZE = 512;

export function clampUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

export function smoothStep(from: number, to: number, value: number): number {
  const fraction = clampUnit((value - from) / (to - from));
  return fraction * fraction * (3 - 2 * fraction);
}

export function createField(width: number, height: number): Field {
  return { width, height, values: new Float32Array(width * height) };
}

/** Samples with bilinear interpolation. Coordinates outside the field are clamped to its edge. */
export function sampleField({ width, height, values }: Field, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const clampedY = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const index = row * width + column;
  const top = values[index] + (values[index + 1] - values[index]) * (clampedX - column);
  const bottom = values[index + width] + (values[index + width + 1] - values[index + width]) * (clampedX - column);
  return top + (bottom - top) * (clampedY - row);
}

function blurRowsAndTranspose({ width, height, values }: Field, radius: number): Field {
  const result = createField(height, width);
  const scale = 1 / (radius * 2 + 1);
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) sum += values[y * width + x + radius];
      if (x - radius > 0) sum -= values[y * width + x - radius - 1];
      if (x >= 0) result.values[x * height + y] = sum * scale;
    }
  }
  return result;
}

/** Applies two box blurs on each axis, which approximates a Gaussian blur. */
export function blurField(field: Field, radius: number): Field {
  let result = field;
  for (let pass = 0; pass < 4; pass++) result = blurRowsAndTranspose(result, Math.max(1, Math.round(radius)));
  return result;
}

/** Returns each pixel's chamfer distance, in pixels, to the outside of mask, limited to maximumDistance. */
export function computeInnerDistance(mask: Field, maximumDistance: number): Field {
  const { width } = mask;
  const values = mask.values.map((coverage) => (coverage < 0.99 ? coverage : maximumDistance));
  const relaxPixel = (index: number, direction: number): void => {
    const previousRow = index - direction * width;
    const straight = Math.min(values[index - direction], values[previousRow]) + 1;
    const diagonal = Math.min(values[previousRow - 1], values[previousRow + 1]) + Math.SQRT2;
    values[index] = Math.min(values[index], straight, diagonal);
  };
  for (let index = width + 1; index < values.length; index++) relaxPixel(index, 1);
  for (let index = values.length - width - 2; index >= 0; index--) relaxPixel(index, -1);
  return { ...mask, values };
}

/** Creates tileable fractal gradient noise. The extra row and column repeat the first, for interpolation. */
function createNoise(): Field {
  const random = createRandom('noise');
  const noise = createField(NOISE_SIZE + 1, NOISE_SIZE + 1);
  for (let cellCount = 4, amplitude = 0.62; cellCount <= 128; cellCount *= 2, amplitude *= 0.56) {
    const angles = Array.from({ length: cellCount ** 2 }, () => random(0, Math.PI * 2));
    const [cosines, sines] = [angles.map(Math.cos), angles.map(Math.sin)];
    const getContribution = (column: number, row: number, x: number, y: number): number => {
      const index = (row % cellCount) * cellCount + (column % cellCount);
      const weight = smoothStep(1, 0, Math.abs(x - column)) * smoothStep(1, 0, Math.abs(y - row));
      return weight * (cosines[index] * (x - column) + sines[index] * (y - row));
    };
    for (let index = 0; index < noise.values.length; index++) {
      const x = ((index % noise.width) / NOISE_SIZE) * cellCount;
      const y = (Math.floor(index / noise.width) / NOISE_SIZE) * cellCount;
      for (let corner = 0; corner < 4; corner++) {
        noise.values[index] += amplitude * getContribution((x | 0) + (corner & 1), (y | 0) + (corner >> 1), x, y);
      }
    }
  }
  return noise;
}

const NOISE = createNoise();

/** Returns fractal noise between about -0.5 and 0.5, with a period of NOISE_SIZE on both axes. */
export function sampleNoise(x: number, y: number): number {
  const wrappedX = x - Math.floor(x / NOISE_SIZE) * NOISE_SIZE;
  const wrappedY = y - Math.floor(y / NOISE_SIZE) * NOISE_SIZE;
  return sampleField(NOISE, wrappedX, wrappedY);
}

/** Returns the RGBA bytes of SVG content. */
export function rasterizeSvg(content: string, width: number, height: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
}

/** Returns the brightness of grayscale SVG content over black. */
export async function rasterizeField(content: string, width: number, height: number): Promise<Field> {
  const bytes = await rasterizeSvg(content, width, height);
  const field = createField(width, height);
  for (let index = 0; index < field.values.length; index++) {
    field.values[index] = (bytes[index * 4] * bytes[index * 4 + 3]) / 255 ** 2;
  }
  return field;
}
