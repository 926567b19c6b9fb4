import { HOMEBREW_BACKGROUNDS, HOMEBREW_MOTIFS } from '@/data/illustrations/homebrew-art';

export interface HomebrewArtParts {
  background: (typeof HOMEBREW_BACKGROUNDS)[number];
  motif: (typeof HOMEBREW_MOTIFS)[number];
}

/** `imageKey` is `<background id>/<motif id>`. An unknown id yields the first of its list. */
export function getHomebrewArtParts(imageKey: string): HomebrewArtParts {
  const [backgroundId, motifId] = imageKey.split('/');
  return {
    background: HOMEBREW_BACKGROUNDS.find(({ id }) => id === backgroundId) ?? HOMEBREW_BACKGROUNDS[0],
    motif: HOMEBREW_MOTIFS.find(({ id }) => id === motifId) ?? HOMEBREW_MOTIFS[0],
  };
}
