import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_7_SPECS: SpecsById = {
  'arcane-sword': defineScene('arcane/teal', 'castle', 'broadsword', 'energy', ['sigil'], { size: 400 }),
  'conjure-celestial': defineScene('holy/day', 'clouds', 'pegasus', 'solid', ['shaft', 'rays'], { size: 390 }),
  'delayed-blast-fireball': defineScene('fire/slate', 'dungeon', 'unstable-orb', 'energy', ['sigil', 'cracks'], {
    size: 280,
  }),
  'divine-word': defineScene('gold/violet', 'temple', 'hunting-horn', 'solid', ['ripples', 'runes', 'rays']),
  etherealness: defineScene('ice/teal', 'ruins', 'soul', 'ghost', ['fog', 'updraft'], { size: 400 }),
  'finger-of-death': defineScene('jade/plum', 'graveyard', 'death-skull', 'energy', ['beam'], {
    caster: 'mage',
    size: 270,
  }),
  'fire-storm': defineScene('fire/wine', 'forest', 'burning-forest', 'shadow', ['flameWall', 'meteors'], {
    grounded: true,
    size: 380,
  }),
  forcecage: defineScene('azure/slate', 'cavern', 'evil-minion', 'shadow', ['cage', 'aura'], {
    grounded: true,
    size: 350,
  }),
  'magnificent-mansion': defineScene('gold/navy', 'astral', 'spooky-house', 'solid', ['aura', 'sparkles'], {
    grounded: true,
    size: 410,
  }),
  'mirage-arcane': defineScene('rose/dawn', 'desert', 'indian-palace', 'ghost', ['pool', 'sparkles'], {
    grounded: true,
    size: 400,
  }),
  'plane-shift': defineScene('fey/navy', 'astral', 'portal', 'energy', ['vortex', 'crowd']),
  'prismatic-spray': defineScene('silver/slate', 'crypt', 'prism', 'solid', ['prismFan'], {
    caster: 'sorceress',
    size: 250,
  }),
  'project-image': defineScene('aqua/plum', 'city', 'wizard-face', 'ghost', ['waves', 'circle'], {
    caster: 'mage',
    size: 360,
    y: 280,
  }),
  regenerate: defineScene('leaf/teal', 'grove', 'stump-regrowth', 'solid', ['helix', 'shaft'], { grounded: true }),
  resurrection: defineScene('gold/plum', 'graveyard', 'condor-emblem', 'energy', ['shaft'], {
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 385, 290])],
  }),
  'reverse-gravity': defineScene('arcane/dawn', 'ruins', 'tower-fall', 'solid', ['updraft', 'debris', 'circle'], {
    rotation: 160,
    hue: 'stone',
    y: 220,
    size: 280,
    supports: [
      placeMotif('victim', 'shadow', [230, 220, 190], { rotation: 150 }),
      placeMotif('leaper', 'shadow', [680, 260, 180], { rotation: -120 }),
    ],
  }),
  sequester: defineScene('aqua/navy', 'cavern', 'floating-crystal', 'ghost', ['fog', 'sphere']),
  simulacrum: defineScene('ice/violet', 'mountains', 'conjurer', 'solid', ['snow', 'circle'], {
    grounded: true,
    flip: true,
    size: 360,
    x: 560,
    supports: [placeMotif('conjurer', 'shadow', [270, 338, 360])],
  }),
  symbol: defineScene('blood/slate', 'crypt', 'heptagram', 'energy', ['sigil']),
  teleport: defineScene('azure/plum', 'henge', 'galaxy', 'energy', ['circle', 'updraft', 'crowd'], { size: 330 }),
};
