import type { Stage } from '@/scripts/illustrations/stage';
import { strokePath } from '@/scripts/illustrations/svg';

/** SVG content for each layer that an effect draws on, listed back to front. */
export interface EffectLayers {
  /** Grayscale density of vapor. */
  smoke?: string;
  /** Grayscale heat of turbulent energy. */
  plasma?: string;
  /** Luminous shapes behind the motifs. */
  light?: string;
  /** Opaque shapes that the focus lights. */
  matter?: string;
  /** Luminous shapes in front of the motifs. */
  overlay?: string;
}

export const WHITE = '#FFFFFF';
export const SPOT = 'url(#spot)';
export const GLOW = 'url(#glow)';

export function strokeGlowing({ hue }: Stage, path: string, width: number, opacity = 1): string {
  return (
    strokePath(path, hue[1], width * 5, opacity * 0.14) +
    strokePath(path, hue[1], width * 2.2, opacity * 0.5) +
    strokePath(path, hue[2], width, opacity)
  );
}
