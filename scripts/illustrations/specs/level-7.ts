import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_7_SPECS: SpecsById = {
  'arcane-sword': defineScene('arcane/teal', 'castle', 'rune-sword', 'energy', ['sigil'], { size: 420, fade: true }),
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
  forcecage: defineScene('azure/slate', 'cavern', 'troll', 'solid', ['cage'], { y: 330, hue: 'leaf', size: 310 }),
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
  'project-image': defineScene('aqua/dusk', 'city', 'wizard-face', 'ghost', ['cone'], { caster: 'mage' }),
  regenerate: defineScene('leaf/teal', 'grove', 'stump-regrowth', 'solid', ['helix', 'shaft'], { grounded: true }),
  resurrection: defineScene('gold/plum', 'graveyard', 'condor-emblem', 'energy', ['shaft'], {
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 385, 290])],
  }),
  'reverse-gravity': defineScene('arcane/dawn', 'ruins', 'castle-ruins', 'solid', ['updraft', 'debris', 'circle'], {
    rotation: 160,
    hue: 'stone',
    y: 220,
    size: 300,
  }),
  sequester: defineScene('aqua/navy', 'cavern', 'floating-crystal', 'ghost', ['fog', 'sphere']),
  simulacrum: defineScene('ice/violet', 'mountains', 'ice-golem', 'solid', ['snow'], {
    grounded: true,
    caster: 'wizard',
    size: 340,
  }),
  symbol: defineScene('blood/slate', 'crypt', 'heptagram', 'energy', ['sigil']),
  teleport: defineScene('azure/plum', 'henge', 'galaxy', 'energy', ['circle', 'updraft', 'crowd'], { size: 330 }),
};
