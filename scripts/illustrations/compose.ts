import sharp from 'sharp';

import { EFFECTS } from '@/scripts/illustrations/effects';
import type { EffectLayers } from '@/scripts/illustrations/effects/effect';
import { drawMotes } from '@/scripts/illustrations/effects/particles';
import { computeLayout, type Layout } from '@/scripts/illustrations/layout';
import { parsePalette } from '@/scripts/illustrations/palette';
import { createRandom } from '@/scripts/illustrations/random';
import { paintPlasma, paintSky, paintSmoke } from '@/scripts/illustrations/raster/atmosphere';
import { createCanvas, paintLight, paintMatter } from '@/scripts/illustrations/raster/canvas';
import { paintMotif } from '@/scripts/illustrations/raster/materials';
import { finishCanvas, paintReflection } from '@/scripts/illustrations/raster/post-processing';
import { SETTINGS } from '@/scripts/illustrations/settings';
import type { Backdrop, IllustrationSpec } from '@/scripts/illustrations/spec';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';

export type Picture = ReturnType<typeof sharp>;

const EMPTY_LAYOUT: Layout = { focus: { x: WIDTH / 2, y: 270 }, origin: { x: 0, y: 0 }, placements: [] };

async function paintLayers(id: string, backdrop: Backdrop, { focus, origin, placements }: Layout): Promise<Picture> {
  const stage: Stage = { random: createRandom(id), ...parsePalette(backdrop.palette), focus, origin };
  const scenery = SETTINGS[backdrop.setting](stage);
  const effects = backdrop.effects.map((name) => EFFECTS[name](stage));
  const joinLayer = (name: keyof EffectLayers): string => effects.map((layers) => layers[name] ?? '').join('');

  const canvas = createCanvas();
  paintSky(canvas, stage);
  await paintMatter(canvas, stage, scenery.background);
  await paintSmoke(canvas, stage, joinLayer('smoke'));
  await paintPlasma(canvas, stage, joinLayer('plasma'));
  await paintLight(canvas, stage, joinLayer('light'));
  await paintMatter(canvas, stage, joinLayer('matter'));
  for (const placement of placements) await paintMotif(canvas, stage, placement);
  paintReflection(canvas, scenery.reflectivity);
  await paintLight(canvas, stage, joinLayer('overlay') + drawMotes(stage));
  await paintMatter(canvas, stage, scenery.foreground);
  return sharp(finishCanvas(canvas), { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

/** Composes a scene. The id seeds its randomness. */
export async function composeScene(id: string, spec: IllustrationSpec): Promise<Picture> {
  const picture = await paintLayers(id, spec, computeLayout(spec, createRandom(`${id}/layout`)));
  return picture.flop(spec.mirror ?? false);
}

/** Composes a scene that has no motif. */
export function composeBackdrop(id: string, backdrop: Backdrop): Promise<Picture> {
  return paintLayers(id, backdrop, EMPTY_LAYOUT);
}
