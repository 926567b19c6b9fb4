import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_8_SPECS: SpecsById = {
  'animal-shapes': defineScene('gold/moss', 'meadow', 'lion', 'solid', ['helix'], {
    size: 300,
    supports: [
      placeMotif('eagle-head', 'ghost', [220, 210, 180], { flip: true }),
      placeMotif('bear-head', 'ghost', [690, 230, 190]),
    ],
  }),
  'antimagic-field': defineScene('silver/plum', 'ruins', 'crystal-wand', 'solid', ['dome', 'shards'], {
    y: 330,
    size: 270,
  }),
  'antipathy-sympathy': defineScene('rose/navy', 'lake', 'opposite-hearts', 'solid', ['ripples']),
  befuddlement: defineScene('fey/teal', 'library', 'cracked-mask', 'solid', ['vortex', 'shards']),
  clone: defineScene('jade/slate', 'dungeon', 'embryo', 'ghost', ['sphere', 'bubbles'], { size: 290 }),
  'control-weather': defineScene(
    'azure/dawn',
    'sea',
    'entangled-typhoon',
    'energy',
    ['storm', 'rays', 'rain', 'lightning'],
    { caster: 'priest', size: 290 },
  ),
  demiplane: defineScene('arcane/navy', 'astral', 'wooden-door', 'solid', ['aura'], { grounded: true, hue: 'copper' }),
  'dominate-monster': defineScene('blood/violet', 'cavern', 'hydra', 'solid', ['strings', 'chains'], {
    hue: 'jade',
    fade: true,
    size: 420,
  }),
  earthquake: defineScene('fire/umber', 'city', 'demolish', 'solid', ['cracks', 'debris', 'fog'], {
    grounded: true,
    size: 380,
    hue: 'stone',
    rotation: 9,
  }),
  glibness: defineScene('silver/wine', 'hall', 'fox-head', 'solid', ['runes', 'ripples']),
  'holy-aura': defineScene('holy/navy', 'battlefield', 'winged-emblem', 'solid', ['rays', 'crowd', 'aura'], {
    hue: 'gold',
  }),
  'incendiary-cloud': defineScene('fire/slate', 'volcano', 'burning-embers', 'energy', ['cloud', 'flames']),
  maze: defineScene('aqua/plum', 'astral', 'maze', 'solid', ['vortex'], { rotation: 45, size: 320 }),
  'mind-blank': defineScene('ice/violet', 'clouds', 'barbute', 'solid', ['sphere'], { size: 290, hue: 'silver' }),
  'power-word-stun': defineScene('gold/slate', 'castle', 'spiky-explosion', 'energy', ['waves', 'sparks'], {
    caster: 'wizard',
    mirror: true,
    size: 300,
    fade: true,
    supports: [placeMotif('victim', 'shadow', [560, 365, 280], { flip: true })],
  }),
  sunburst: defineScene('gold/wine', 'desert', 'heraldic-sun', 'solid', ['burst', 'rays'], { size: 400 }),
  tsunami: defineScene('azure/dusk', 'sea', 'big-wave', 'solid', ['surf'], {
    size: 330,
    y: 340,
    fade: true,
    supports: [placeMotif('galleon', 'shadow', [700, 420, 170], { rotation: 14 })],
  }),
};
