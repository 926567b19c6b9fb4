import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_5_SPECS: SpecsById = {
  'animate-objects': defineScene('gold/violet', 'library', 'magic-broom', 'solid', ['helix'], {
    supports: [
      placeMotif('teapot', 'solid', [230, 170, 130], { hue: 'copper' }),
      placeMotif('open-book', 'solid', [680, 370, 140], { hue: 'holy' }),
      placeMotif('broadsword', 'solid', [690, 140, 140], { hue: 'silver' }),
      placeMotif('wooden-chair', 'solid', [240, 390, 130], { hue: 'copper' }),
    ],
  }),
  'antilife-shell': defineScene('jade/slate', 'swamp', 'vampire-cape', 'shadow', ['dome', 'aura'], {
    grounded: true,
    size: 320,
    supports: [
      placeMotif('werewolf', 'shadow', [810, 410, 190], { flip: true }),
      placeMotif('werewolf', 'shadow', [90, 410, 190]),
    ],
  }),
  'arcane-hand': defineScene('azure/dusk', 'battlefield', 'fist', 'ghost', ['tether'], {
    caster: 'wizard',
    size: 420,
    rotation: 20,
  }),
  awaken: defineScene('leaf/navy', 'grove', 'deku-tree', 'solid', ['orbs', 'aura'], {
    grounded: true,
    size: 410,
    fade: true,
    hue: 'copper',
  }),
  cloudkill: defineScene('acid/slate', 'city', 'poison-gas', 'shadow', ['cloud', 'fog']),
  commune: defineScene('holy/violet', 'clouds', 'sun-priest', 'solid', ['rays', 'shaft']),
  'commune-with-nature': defineScene('jade/dawn', 'lake', 'holy-oak', 'solid', ['leaves', 'circle'], {
    grounded: true,
    size: 410,
    hue: 'leaf',
  }),
  'cone-of-cold': defineScene('ice/navy', 'mountains', 'snowflake-1', 'solid', ['cone', 'shards', 'spikes'], {
    caster: 'wizard',
    size: 200,
  }),
  'conjure-elemental': defineScene('fire/violet', 'volcano', 'elemental', 'energy', ['circle', 'updraft'], {
    grounded: true,
    size: 450,
  }),
  'contact-other-plane': defineScene('fey/teal', 'astral', 'tentacles-skull', 'ghost', ['portal'], {
    caster: 'kneeler',
    size: 290,
  }),
  contagion: defineScene('acid/umber', 'city', 'plague-doctor-profile', 'solid', ['fog', 'bubbles'], {
    hue: 'stone',
    supports: [placeMotif('rat', 'shadow', [690, 440, 130])],
  }),
  creation: defineScene('arcane/dusk', 'astral', 'cosmic-egg', 'solid', ['vortex', 'sparkles'], { hue: 'gold' }),
  'dispel-evil-and-good': defineScene('holy/wine', 'temple', 'daemon-skull', 'shadow', ['burst', 'shards'], {
    caster: 'priest',
  }),
  'dominate-person': defineScene('blood/violet', 'hall', 'sharp-crown', 'solid', ['strings', 'aura'], {
    y: 130,
    size: 210,
    hue: 'gold',
    supports: [placeMotif('victim', 'shadow', [460, 350, 320])],
  }),
  dream: defineScene('arcane/navy', 'clouds', 'dream-catcher', 'solid', ['sparkles', 'aura'], {
    hue: 'holy',
    size: 400,
  }),
  'flame-strike': defineScene('fire/slate', 'temple', 'fire-zone', 'energy', ['pillar', 'cracks'], {
    grounded: true,
    size: 290,
  }),
  geas: defineScene('gold/plum', 'library', 'wax-seal', 'solid', ['chains', 'runes'], { hue: 'blood', size: 280 }),
  'greater-restoration': defineScene('jade/day', 'temple', 'caduceus', 'solid', ['rays', 'helix'], {
    hue: 'gold',
    size: 400,
  }),
  hallow: defineScene('holy/teal', 'graveyard', 'church', 'solid', ['shaft', 'circle'], { grounded: true }),
  'hold-monster': defineScene('azure/umber', 'cavern', 'minotaur', 'shadow', ['chains', 'aura'], {
    grounded: true,
    size: 380,
  }),
  'insect-plague': defineScene('gold/wine', 'desert', 'cricket', 'shadow', ['cloud'], { formation: 'swarm' }),
  'legend-lore': defineScene('gold/navy', 'library', 'book-aura', 'solid', ['runes', 'rays'], {
    fade: true,
    size: 420,
  }),
  'mass-cure-wounds': defineScene('jade/violet', 'battlefield', 'cherish', 'solid', ['crowd', 'rays', 'sparkles'], {
    y: 230,
    size: 320,
  }),
  mislead: defineScene('aqua/plum', 'city', 'domino-mask', 'solid', ['sparkles'], {
    y: 190,
    size: 280,
    supports: [
      placeMotif('traveler', 'ghost', [350, 380, 260], { flip: true }),
      placeMotif('traveler', 'shadow', [560, 380, 260]),
    ],
  }),
  'modify-memory': defineScene('fey/navy', 'astral', 'brain-leak', 'solid', ['vortex', 'shards'], { hue: 'rose' }),
  passwall: defineScene('gold/teal', 'dungeon', 'dungeon-gate', 'solid', ['path', 'aura'], {
    grounded: true,
    caster: 'traveler',
    size: 390,
    x: 510,
    hue: 'stone',
  }),
  'planar-binding': defineScene('blood/navy', 'crypt', 'gargoyle', 'solid', ['chains', 'circle'], {
    grounded: true,
    hue: 'silver',
  }),
  'raise-dead': defineScene('holy/slate', 'graveyard', 'coffin', 'solid', ['shaft', 'cracks'], {
    grounded: true,
    hue: 'copper',
  }),
  reincarnate: defineScene('aqua/dusk', 'grove', 'ouroboros', 'solid', ['aura', 'leaves'], {
    hue: 'gold',
    size: 390,
    supports: [placeMotif('butterfly', 'energy', [450, 255, 170])],
  }),
  scrying: defineScene('azure/plum', 'library', 'crystal-ball', 'solid', ['aura', 'altar'], { y: 270, size: 320 }),
  seeming: defineScene('rose/navy', 'hall', 'carnival-mask', 'solid', ['crowd', 'sparkles'], {
    y: 220,
    size: 400,
    hue: 'gold',
  }),
  'summon-dragon': defineScene('aqua/violet', 'mountains', 'wyvern', 'ghost', ['circle'], {
    caster: 'wizard',
    size: 420,
    flip: true,
  }),
  telekinesis: defineScene('arcane/dawn', 'ruins', 'rock', 'solid', ['tether', 'debris'], {
    caster: 'mage',
    hue: 'stone',
    y: 210,
    size: 280,
    mirror: true,
  }),
  'telepathic-bond': defineScene('rose/teal', 'henge', 'triquetra', 'energy', ['crowd', 'ripples']),
  'teleportation-circle': defineScene('azure/slate', 'temple', 'star-gate', 'energy', ['circle', 'updraft'], {
    grounded: true,
  }),
  'tree-stride': defineScene('leaf/violet', 'forest', 'beech', 'shadow', ['aura', 'orbs', 'path'], {
    grounded: true,
    size: 440,
    x: 500,
    supports: [placeMotif('wanderer', 'ghost', [380, 385, 240])],
  }),
  'wall-of-force': defineScene('arcane/dusk', 'desert', 'shieldcomb', 'energy', ['forceWall', 'sparkles'], {
    caster: 'sorceress',
    size: 240,
    x: 520,
    y: 290,
  }),
  'wall-of-stone': defineScene('stone/dusk', 'mountains', 'stone-tower', 'solid', ['stoneWall', 'debris'], {
    grounded: true,
    caster: 'wizard',
    size: 400,
  }),
};
