import { getMotifMarkup } from '@/scripts/illustrations/motifs';
import { type Color, createRamp, HUES, parseColor, sampleGradient, sampleRamp } from '@/scripts/illustrations/palette';
import { blendPixel, type Canvas, screenPixel } from '@/scripts/illustrations/raster/canvas';
import {
  blurField,
  clampUnit,
  computeInnerDistance,
  type Field,
  rasterizeField,
  sampleField,
  sampleNoise,
  smoothStep,
} from '@/scripts/illustrations/raster/field';
import type { Material, Placement } from '@/scripts/illustrations/spec';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';

/** A rasterized motif. The fields share one square coordinate space. */
interface Sprite {
  mask: Field;
  /** The mask with a narrow blur: the height of its beveled edge. */
  bevel: Field;
  /** The mask with a wide blur: the height of its rounded body, and its halo. */
  body: Field;
  /** The distance to the mask's edge: the height of its chiseled facets. */
  facets: Field;
  size: number;
  ramp: Color[];
  shadowColor: Color;
  hazeColor: Color;
  /** The horizontal direction of the light: -1 for left, 1 for right. */
  lightDirection: number;
}

interface Brush {
  blend: (color: Color, opacity: number) => void;
  screen: (color: Color, opacity: number) => void;
}

type Shader = (sprite: Sprite, x: number, y: number, brush: Brush) => void;

/** Returns how much the height field faces a light above it, on the side that direction names. */
function getSlope(height: Field, x: number, y: number, direction: number): number {
  return sampleField(height, x - direction, y + 1.3) - sampleField(height, x + direction, y - 1.3);
}

/** Returns -0.5 at the top of the motif and 0.5 at its bottom. */
function getRelativeY({ mask, size }: Sprite, y: number): number {
  return (y - mask.height / 2) / size;
}

const shadeSolid: Shader = (sprite, x, y, brush) => {
  const { mask, bevel, body, facets, ramp } = sprite;
  const volume = sampleField(body, x, y);
  brush.blend(sprite.shadowColor, smoothStep(0.1, 0.55, volume) * 0.72);
  const extrusion = Math.max(sampleField(bevel, x, y) * 2.5, sampleField(mask, x - 2, y - 4));
  brush.blend(sampleRamp(ramp, 0.08), clampUnit(extrusion));
  const coverage = sampleField(mask, x, y);
  if (coverage === 0) return;
  const facetSlope = getSlope(facets, x, y, -1) / 3.3;
  const relief = facetSlope * 0.19 + getSlope(body, x, y, -1) * sprite.size * 0.003;
  const patina = sampleNoise(x * 1.6, y * 1.6) * 0.2 + sampleNoise(x * 7, y * 7) * 0.09;
  const gradient = getRelativeY(sprite, y) * 0.3 + (x / mask.width - 0.5) * 0.2;
  const rim = clampUnit(1 - sampleField(bevel, x, y)) * 0.42;
  brush.blend(sampleRamp(ramp, 0.53 + relief + patina + rim - gradient), coverage);
  brush.screen(sprite.hazeColor, clampUnit(-facetSlope) * 0.3 * coverage);
};

const shadeEnergy: Shader = (sprite, x, y, brush) => {
  const { mask, bevel, body, ramp } = sprite;
  const [shiftX, shiftY] = [sampleNoise(x * 2, y * 1.1), sampleNoise(x * 2.4 + 170, y * 1.1 + 90)];
  const flame = sampleField(body, x + shiftX * sprite.size * 0.16, y + (shiftY + 0.12) * sprite.size * 0.24);
  brush.blend(sampleRamp(ramp, 0.4 - sampleField(body, x, y) * 0.26), smoothStep(0.02, 0.45, flame) * 0.85);
  const coverage = sampleField(mask, x + shiftX * 11, y + shiftY * 11);
  const filament = Math.abs(sampleNoise(x * 2 + shiftY * 80, y * 1.2 + shiftX * 80));
  const heat = 0.5 + sampleField(bevel, x, y) * 0.14 + sampleField(body, x, y) * 0.24 + shiftY * 0.2 - filament * 0.7;
  brush.blend(sampleRamp(ramp, heat), coverage);
};

const shadeGhost: Shader = (sprite, x, y, brush) => {
  const { mask, bevel, body, ramp } = sprite;
  const wisp = sampleNoise(x * 2.4, y * 0.7);
  const presence = 1 - smoothStep(0.12, 0.66, getRelativeY(sprite, y) + wisp * 0.3) * 0.85;
  const volume = sampleField(body, x + wisp * 40, y + wisp * 50);
  brush.blend(sprite.shadowColor, smoothStep(0, 0.6, sampleField(body, x, y)) * 0.6);
  brush.screen(sampleRamp(ramp, 0.45), volume * 0.4);
  const coverage = sampleField(mask, x, y);
  const edge = clampUnit((1 - sampleField(bevel, x, y)) * 2.4);
  const tone =
    0.64 + edge * 0.3 + wisp * 0.25 + getSlope(sprite.facets, x, y, -1) * 0.025 - getRelativeY(sprite, y) * 0.2;
  brush.blend(sampleRamp(ramp, tone), coverage * presence * clampUnit(0.64 + edge * 0.5 + wisp * 0.4));
};

const shadeShadow: Shader = (sprite, x, y, brush) => {
  const { mask, bevel, body, ramp, lightDirection } = sprite;
  brush.screen(sampleRamp(ramp, 0.6), sampleField(body, x, y) * 0.42);
  const coverage = sampleField(mask, x, y);
  if (coverage === 0) return;
  brush.blend(sprite.shadowColor, coverage);
  const bodyLight = clampUnit(getSlope(body, x, y, lightDirection) * sprite.size * 0.014);
  brush.screen(sampleRamp(ramp, 0.36), bodyLight * coverage * (0.7 + sampleNoise(x * 5, y * 0.8)));
  brush.screen(sampleRamp(ramp, 0.68), smoothStep(0.18, 0.6, getSlope(bevel, x, y, lightDirection)) * coverage * 0.9);
};

const SHADERS: Record<Material, Shader> = {
  solid: shadeSolid,
  energy: shadeEnergy,
  ghost: shadeGhost,
  shadow: shadeShadow,
};

async function createSprite(stage: Stage, placement: Placement): Promise<Sprite> {
  const { size, rotation = 0, flip = false } = placement;
  const extent = Math.ceil(size * 0.75) * 2;
  const scale = size / 512;
  const transform = `translate(${extent / 2} ${extent / 2}) rotate(${rotation}) scale(${flip ? -scale : scale} ${scale}) translate(-256 -256)`;
  const markup = `<g color="#FFF" fill="#FFF" transform="${transform}">${getMotifMarkup(placement.motif)}</g>`;
  const mask = await rasterizeField(markup, extent, extent);
  const hue = placement.hue ? HUES[placement.hue] : stage.hue;
  return {
    mask,
    bevel: blurField(mask, placement.material === 'shadow' ? 1 : size / 260),
    body: blurField(mask, size / 30),
    facets: blurField(computeInnerDistance(mask, size / 26), 1),
    size,
    ramp: createRamp([stage.ambience[0], ...hue, '#FFFFFF']),
    shadowColor: parseColor(sampleGradient(['#000000', stage.ambience[0]], 0.55)),
    hazeColor: parseColor(stage.ambience[2]),
    lightDirection: placement.x < stage.focus.x ? 1 : -1,
  };
}

/** Fades out the straight edges of a motif that its artist cropped to the 512 box. */
function getEdgeFade(offsetX: number, offsetY: number, size: number): number {
  const distance = (Math.abs(offsetX / size) ** 3 + Math.abs(offsetY / size) ** 3) ** (1 / 3);
  return smoothStep(0.48, 0.34, distance + sampleNoise(offsetX * 2, offsetY * 2) * 0.08);
}

export async function paintMotif(canvas: Canvas, stage: Stage, placement: Placement): Promise<void> {
  const sprite = await createSprite(stage, placement);
  const shadePixel = SHADERS[placement.material];
  const extent = sprite.mask.width;
  const [left, top] = [Math.round(placement.x - extent / 2), Math.round(placement.y - extent / 2)];
  let [x, y, opacity] = [0, 0, 1];
  const brush: Brush = {
    blend: (color, amount) => blendPixel(canvas, x, y, color, amount * opacity),
    screen: (color, amount) => screenPixel(canvas, x, y, color, amount * opacity),
  };
  for (y = Math.max(0, top); y < Math.min(HEIGHT, top + extent); y++) {
    for (x = Math.max(0, left); x < Math.min(WIDTH, left + extent); x++) {
      opacity = placement.opacity ?? 1;
      if (placement.fade) opacity *= getEdgeFade(x - placement.x, y - placement.y, placement.size);
      shadePixel(sprite, x - left, y - top, brush);
    }
  }
}
