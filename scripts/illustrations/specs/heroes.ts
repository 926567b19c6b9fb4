import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const HERO_SPECS: SpecsById = {
  paywall: defineScene('gold/navy', 'library', 'brand-quill', 'solid', ['rays', 'runes', 'sparkles', 'aura'], {
    x: 545,
    y: 195,
    size: 330,
    rotation: 35,
    focus: { x: 450, y: 300 },
    supports: [placeMotif('grimoire', 'solid', [450, 385, 470], { hue: 'holy' })],
  }),
  'first-character': defineScene('gold/dawn', 'mountains', 'traveler', 'shadow', ['rays', 'path'], {
    grounded: true,
    size: 370,
    supports: [
      placeMotif('knight', 'shadow', [240, 390, 240]),
      placeMotif('sorceress', 'shadow', [660, 390, 240], { flip: true }),
    ],
  }),
  'homebrew-hero': defineScene('jade/violet', 'library', 'cauldron', 'solid', ['aura', 'bubbles', 'runes'], {
    grounded: true,
    size: 260,
    caster: 'wizard',
    x: 490,
    hue: 'silver',
    focus: { x: 490, y: 240 },
    supports: [placeMotif('brand-quill', 'solid', [540, 160, 220], { hue: 'gold', rotation: 35 })],
  }),
};
