import type { Shades } from '@/scripts/illustrations/palette';
import type { Random } from '@/scripts/illustrations/random';
import type { Point } from '@/scripts/illustrations/svg';

export const WIDTH = 900;
export const HEIGHT = 600;
export const HORIZON_Y = 420;
/** Where figures stand. The detail screen draws its title below this line. */
export const GROUND_Y = 492;

/** The inputs that every layer of one picture shares. */
export interface Stage {
  random: Random;
  hue: Shades;
  ambience: Shades;
  /** The center of the main motif, and the scene's light source. */
  focus: Point;
  /** Where directed effects start: the caster's hand, or a point off the left edge. */
  origin: Point;
}
