import { createContext, use } from 'react';

import { type Palette, PALETTES } from '@/constants/theme';

export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}
