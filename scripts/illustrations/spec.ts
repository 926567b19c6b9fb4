import type { EffectName } from '@/scripts/illustrations/effects';
import type { HueName, PaletteName } from '@/scripts/illustrations/palette';
import type { SettingName } from '@/scripts/illustrations/settings';
import type { Point } from '@/scripts/illustrations/svg';

export type Material = 'solid' | 'energy' | 'ghost' | 'shadow';
export type Formation = 'echo' | 'flanked' | 'swarm' | 'trail' | 'row';

/** One motif in a scene. x and y are its center, and size is the side of its box, in canvas pixels. */
export interface Placement {
  motif: string;
  material: Material;
  x: number;
  y: number;
  size: number;
  /** Overrides the palette's hue. */
  hue?: HueName;
  /** Clockwise, in degrees. */
  rotation?: number;
  flip?: boolean;
  /** Fades the edges of an icon that is cropped to its box. */
  fade?: boolean;
  opacity?: number;
}

/** The Placement fields adjust the main motif. */
export interface SceneOptions extends Partial<Omit<Placement, 'motif' | 'material'>> {
  /** Stands the main motif on the ground. */
  grounded?: boolean;
  /** A silhouette on the left, from whose hand directed effects start. */
  caster?: string;
  /** Where directed effects start, when that is not the caster's hand. */
  origin?: Point;
  /** The point that effects center on or aim at, when that is not the main motif. */
  focus?: Point;
  /** A silhouette on the right. */
  target?: string;
  /** Adds smaller copies of the main motif. */
  formation?: Formation;
  supports?: Placement[];
  /** Flips the finished picture horizontally. */
  mirror?: boolean;
}

export interface Backdrop {
  palette: PaletteName;
  setting: SettingName;
  effects: EffectName[];
}

export interface IllustrationSpec extends Backdrop, SceneOptions {
  motif: string;
  material: Material;
}

export type SpecsById = Record<string, IllustrationSpec>;

export function defineScene(
  palette: PaletteName,
  setting: SettingName,
  motif: string,
  material: Material,
  effects: EffectName[],
  options: SceneOptions = {},
): IllustrationSpec {
  return { palette, setting, motif, material, effects, ...options };
}

export function placeMotif(
  motif: string,
  material: Material,
  [x, y, size]: [x: number, y: number, size: number],
  options: Partial<Placement> = {},
): Placement {
  return { motif, material, x, y, size, ...options };
}
