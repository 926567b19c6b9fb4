import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_3_SPECS: SpecsById = {
  'animate-dead': defineScene('jade/violet', 'graveyard', 'raise-skeleton', 'solid', ['cracks', 'fog'], {
    grounded: true,
    size: 390,
    hue: 'holy',
  }),
  'beacon-of-hope': defineScene('holy/navy', 'sea', 'brasero', 'solid', ['rays', 'aura', 'crowd'], {
    grounded: true,
    size: 340,
    hue: 'gold',
    focus: { x: 450, y: 210 },
  }),
  'bestow-curse': defineScene('fey/slate', 'crypt', 'skull-signet', 'solid', ['tether'], {
    caster: 'mage',
    hue: 'silver',
  }),
  blink: defineScene('aqua/violet', 'astral', 'mage', 'ghost', ['portal', 'sparkles'], {
    size: 300,
    formation: 'echo',
  }),
  'call-lightning': defineScene('azure/slate', 'henge', 'bolt', 'energy', ['storm', 'lightning', 'rain', 'cracks'], {
    caster: 'priest',
    size: 460,
    y: 265,
    x: 500,
  }),
  clairvoyance: defineScene('gold/teal', 'castle', 'crystal-eye', 'solid', ['sphere', 'ripples'], { hue: 'aqua' }),
  'conjure-animals': defineScene('aqua/moss', 'forest', 'wolf-head', 'ghost', ['fog'], { formation: 'flanked' }),
  counterspell: defineScene('arcane/wine', 'ruins', 'cracked-shield', 'ghost', ['beam', 'shards', 'sigil'], {
    caster: 'wizard',
    target: 'mage',
    x: 510,
    size: 250,
  }),
  'create-food-and-water': defineScene('gold/moss', 'hall', 'cornucopia', 'solid', ['altar', 'sparkles'], {
    y: 275,
    size: 320,
  }),
  daylight: defineScene('holy/day', 'cavern', 'sun', 'energy', ['rays']),
  'dispel-magic': defineScene('azure/plum', 'library', 'magic-swirl', 'ghost', ['shards', 'runes'], { size: 380 }),
  fear: defineScene('arcane/slate', 'graveyard', 'terror', 'shadow', ['cone'], {
    caster: 'mage',
    target: 'victim',
    mirror: true,
    size: 360,
  }),
  fireball: defineScene('fire/navy', 'ruins', 'flame-spin', 'energy', ['explosion', 'trail', 'debris'], {
    caster: 'wizard',
    size: 230,
    x: 560,
  }),
  fly: defineScene('aqua/dusk', 'clouds', 'flyer', 'shadow', ['wind', 'aura'], { size: 420 }),
  'gaseous-form': defineScene('silver/plum', 'dungeon', 'smoking-orb', 'ghost', ['cloud'], { size: 400 }),
  'glyph-of-warding': defineScene('fire/teal', 'crypt', 'pentagram-rose', 'energy', ['sigil', 'cracks'], { size: 300 }),
  haste: defineScene('gold/violet', 'city', 'wingfoot', 'solid', ['wind'], { formation: 'echo', x: 510, size: 320 }),
  'hypnotic-pattern': defineScene('fey/navy', 'hall', 'oily-spiral', 'energy', ['vortex', 'colors', 'crowd'], {
    size: 270,
  }),
  'lightning-bolt': defineScene('azure/umber', 'crypt', 'power-lightning', 'energy', ['arc', 'arc'], {
    caster: 'sorceress',
    rotation: -58,
    size: 270,
  }),
  'magic-circle': defineScene('holy/violet', 'henge', 'imp', 'solid', ['circle'], { hue: 'blood', y: 290 }),
  'major-image': defineScene('rose/teal', 'castle', 'griffin-symbol', 'ghost', ['sparkles', 'tether'], {
    caster: 'wizard',
    size: 390,
    flip: true,
  }),
  'mass-healing-word': defineScene('jade/navy', 'battlefield', 'nested-hearts', 'energy', ['ripples', 'crowd'], {
    size: 290,
  }),
  'meld-into-stone': defineScene('stone/teal', 'cavern', 'moai', 'solid', ['stoneWall'], { grounded: true, x: 480 }),
  nondetection: defineScene('arcane/navy', 'city', 'hood', 'shadow', ['sphere', 'aura'], { size: 320 }),
  'phantom-steed': defineScene('ice/violet', 'swamp', 'cloaked-figure-on-horseback', 'ghost', ['fog', 'wind'], {
    size: 410,
    y: 280,
  }),
  'plant-growth': defineScene('leaf/dawn', 'meadow', 'beanstalk', 'solid', ['vines', 'leaves'], {
    fade: true,
    size: 440,
  }),
  'protection-from-energy': defineScene('fire/teal', 'volcano', 'energy-shield', 'solid', ['meteors', 'sphere'], {
    size: 290,
    hue: 'aqua',
  }),
  'remove-curse': defineScene('holy/plum', 'temple', 'breaking-chain', 'solid', ['burst', 'shards'], { hue: 'silver' }),
  revivify: defineScene('gold/navy', 'battlefield', 'heart-organ', 'solid', ['sparks'], {
    hue: 'blood',
    size: 290,
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 385, 290])],
  }),
  sending: defineScene('azure/dusk', 'mountains', 'tied-scroll', 'solid', ['trail', 'runes'], {
    caster: 'mage',
    hue: 'holy',
    size: 260,
    mirror: true,
  }),
  'sleet-storm': defineScene('ice/slate', 'lake', 'icicles', 'solid', ['storm', 'rain', 'snow', 'pool'], {
    y: 270,
    rotation: 40,
    supports: [placeMotif('leaper', 'shadow', [690, 410, 190], { rotation: -60 })],
  }),
  slow: defineScene('copper/violet', 'desert', 'snail', 'solid', ['vortex'], { y: 300 }),
  'speak-with-dead': defineScene('jade/slate', 'crypt', 'candle-skull', 'solid', ['ripples', 'altar'], {
    y: 265,
    size: 330,
    hue: 'holy',
  }),
  'speak-with-plants': defineScene('leaf/teal', 'grove', 'sunflower', 'solid', ['waves', 'vines'], {
    caster: 'sorceress',
    hue: 'gold',
    size: 270,
  }),
  'spirit-guardians': defineScene('holy/navy', 'ruins', 'angel', 'ghost', ['helix', 'circle'], {
    formation: 'swarm',
    size: 340,
    y: 280,
  }),
  'stinking-cloud': defineScene('acid/umber', 'city', 'fly', 'shadow', ['cloud', 'fog'], {
    size: 170,
    formation: 'swarm',
    supports: [placeMotif('victim', 'shadow', [640, 400, 220], { flip: true })],
  }),
  'tiny-hut': defineScene('gold/navy', 'forest', 'camping-tent', 'solid', ['dome', 'snow'], {
    grounded: true,
    size: 300,
    hue: 'copper',
  }),
  tongues: defineScene('rose/dawn', 'city', 'tongue', 'solid', ['runes', 'ripples'], { size: 310 }),
  'vampiric-touch': defineScene('blood/violet', 'graveyard', 'monster-grasp', 'shadow', ['aura', 'tether'], {
    caster: 'victim',
    size: 300,
    flip: true,
  }),
  'water-breathing': defineScene('aqua/navy', 'seabed', 'mermaid', 'solid', ['bubbles'], { size: 390 }),
  'water-walk': defineScene('ice/dawn', 'sea', 'wanderer', 'shadow', ['pool', 'aura'], { grounded: true, size: 410 }),
  'wind-wall': defineScene('silver/day', 'meadow', 'broken-arrow', 'solid', ['updraft', 'updraft', 'leaves'], {
    size: 250,
    caster: 'wizard',
    hue: 'copper',
    rotation: 100,
  }),
};
