import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const HERO_SPECS: SpecsById = {
  paywall: defineScene('gold/navy', 'library', 'brand-quill', 'solid', ['rays', 'runes', 'sparkles'], {
    x: 520,
    y: 175,
    size: 300,
    rotation: 35,
    supports: [placeMotif('open-book', 'solid', [450, 385, 300], { hue: 'holy' })],
  }),
  'first-character': defineScene('gold/dawn', 'mountains', 'traveler', 'shadow', ['rays', 'path'], {
    grounded: true,
    size: 370,
    supports: [
      placeMotif('knight', 'shadow', [240, 390, 240]),
      placeMotif('sorceress', 'shadow', [660, 390, 240], { flip: true }),
    ],
  }),
  'homebrew-hero': defineScene('jade/violet', 'library', 'cauldron', 'solid', ['updraft', 'bubbles', 'runes'], {
    grounded: true,
    size: 280,
    caster: 'wizard',
    x: 490,
    hue: 'copper',
    supports: [placeMotif('brand-quill', 'energy', [520, 150, 190], { hue: 'gold', rotation: 35 })],
  }),
};
