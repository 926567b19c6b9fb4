import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_4_SPECS: SpecsById = {
  'arcane-eye': defineScene('arcane/teal', 'dungeon', 'eyeball', 'solid', ['trail', 'ripples'], { size: 270 }),
  'aura-of-life': defineScene('jade/dawn', 'meadow', 'priest', 'shadow', ['dome', 'rays', 'leaves'], {
    grounded: true,
    size: 350,
  }),
  banishment: defineScene('fey/navy', 'ruins', 'victim', 'shadow', ['portal', 'vortex'], {
    caster: 'wizard',
    rotation: 35,
    size: 280,
  }),
  'black-tentacles': defineScene('arcane/moss', 'swamp', 'interlaced-tentacles', 'shadow', ['tentacles', 'aura'], {
    grounded: true,
  }),
  blight: defineScene('acid/umber', 'desert', 'dead-wood', 'shadow', ['aura', 'leaves', 'cracks'], {
    grounded: true,
    size: 420,
  }),
  'charm-monster': defineScene('rose/teal', 'cavern', 'sasquatch', 'shadow', ['hearts', 'aura'], {
    caster: 'sorceress',
    grounded: true,
    size: 410,
    flip: true,
  }),
  compulsion: defineScene('gold/plum', 'city', 'pan-flute', 'solid', ['notes', 'crowd', 'helix'], { size: 290 }),
  confusion: defineScene('fey/slate', 'hall', 'knocked-out-stars', 'energy', ['vortex', 'colors'], {
    y: 190,
    supports: [placeMotif('victim', 'shadow', [450, 370, 290])],
  }),
  'conjure-minor-elementals': defineScene('fire/teal', 'henge', 'spark-spirit', 'energy', ['circle'], {
    formation: 'swarm',
    size: 270,
  }),
  'conjure-woodland-beings': defineScene('leaf/navy', 'grove', 'deer', 'ghost', ['orbs', 'leaves'], {
    grounded: true,
    size: 390,
  }),
  'control-water': defineScene('aqua/dusk', 'sea', 'water-splash', 'solid', ['tornado', 'pool'], {
    caster: 'mage',
    grounded: true,
    size: 300,
  }),
  'death-ward': defineScene('gold/slate', 'graveyard', 'ankh', 'solid', ['sphere', 'rays'], {
    size: 300,
    rotation: 45,
  }),
  'dimension-door': defineScene('azure/wine', 'castle', 'magic-portal', 'energy', ['cracks'], {
    grounded: true,
    caster: 'traveler',
    size: 390,
    x: 510,
  }),
  divination: defineScene('gold/violet', 'temple', 'eye-of-horus', 'solid', ['shaft', 'runes']),
  'dominate-beast': defineScene('blood/moss', 'forest', 'boar', 'shadow', ['strings', 'aura'], {
    grounded: true,
    size: 360,
  }),
  fabricate: defineScene('copper/navy', 'library', 'spinning-wheel', 'solid', ['helix', 'sparkles'], {
    grounded: true,
  }),
  'faithful-hound': defineScene('ice/violet', 'ruins', 'sitting-dog', 'ghost', ['circle'], { grounded: true }),
  'fire-shield': defineScene('fire/slate', 'battlefield', 'fire-shield', 'solid', ['aura', 'flames'], { hue: 'gold' }),
  'freedom-of-movement': defineScene('holy/day', 'mountains', 'freedom-dove', 'solid', ['rays', 'shards'], {
    size: 400,
  }),
  'giant-insect': defineScene('acid/teal', 'swamp', 'praying-mantis', 'solid', ['fog'], {
    grounded: true,
    size: 400,
    caster: 'mage',
    flip: true,
  }),
  'greater-invisibility': defineScene('silver/violet', 'hall', 'cowled', 'ghost', ['helix', 'sparkles'], {
    opacity: 0.75,
  }),
  'guardian-of-faith': defineScene('gold/navy', 'temple', 'spartan', 'ghost', ['shaft'], { grounded: true, size: 430 }),
  'hallucinatory-terrain': defineScene('aqua/dusk', 'desert', 'oasis', 'ghost', ['pool', 'sparkles'], {
    grounded: true,
    size: 400,
  }),
  'ice-storm': defineScene('ice/navy', 'mountains', 'crumbling-ball', 'solid', ['storm', 'meteors', 'spikes'], {
    size: 240,
  }),
  'locate-creature': defineScene('gold/moss', 'forest', 'boot-prints', 'energy', ['path', 'ripples'], {
    size: 250,
    caster: 'traveler',
    x: 490,
  }),
  'phantasmal-killer': defineScene('blood/slate', 'crypt', 'grim-reaper', 'shadow', ['aura', 'fog'], {
    caster: 'victim',
    grounded: true,
    size: 430,
    flip: true,
  }),
  polymorph: defineScene('fey/moss', 'meadow', 'sheep', 'solid', ['helix', 'sparkles'], {
    grounded: true,
    caster: 'wizard',
    hue: 'holy',
    flip: true,
  }),
  'private-sanctum': defineScene('arcane/navy', 'lake', 'locked-fortress', 'solid', ['dome', 'fog'], {
    grounded: true,
    size: 310,
    hue: 'silver',
  }),
  'resilient-sphere': defineScene('aqua/wine', 'cavern', 'cloak-dagger', 'solid', ['sphere', 'aura'], {
    size: 300,
    hue: 'silver',
    supports: [placeMotif('werewolf', 'shadow', [760, 400, 220], { flip: true })],
  }),
  'secret-chest': defineScene('arcane/teal', 'astral', 'locked-chest', 'solid', ['portal'], { size: 260, hue: 'gold' }),
  'stone-shape': defineScene('copper/slate', 'cavern', 'stone-crafting', 'solid', ['debris', 'helix'], {
    hue: 'stone',
    size: 280,
    y: 230,
    supports: [placeMotif('stone-block', 'solid', [450, 430, 170], { hue: 'stone' })],
  }),
  stoneskin: defineScene('stone/dawn', 'mountains', 'golem-head', 'solid', ['debris', 'aura']),
  'vitriolic-sphere': defineScene('acid/plum', 'dungeon', 'acid-blob', 'energy', ['burst', 'pool', 'bubbles'], {
    caster: 'mage',
    mirror: true,
  }),
  'wall-of-fire': defineScene('fire/navy', 'castle', 'celebration-fire', 'energy', ['flameWall'], {
    caster: 'wizard',
    grounded: true,
    size: 400,
  }),
};
