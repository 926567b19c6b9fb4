import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_3_SPECS: SpecsById = {
  'animate-dead': defineScene('jade/violet', 'graveyard', 'raise-skeleton', 'solid', ['cracks', 'fog'], {
    grounded: true,
    size: 390,
    hue: 'holy',
  }),
  'beacon-of-hope': defineScene('holy/navy', 'sea', 'lighthouse', 'shadow', ['rays', 'aura'], {
    grounded: true,
    size: 400,
  }),
  'bestow-curse': defineScene('fey/slate', 'crypt', 'skull-signet', 'solid', ['tether'], {
    caster: 'mage',
    hue: 'silver',
  }),
  blink: defineScene('aqua/violet', 'astral', 'mage', 'ghost', ['portal', 'sparkles'], {
    size: 300,
    formation: 'echo',
  }),
  'call-lightning': defineScene('azure/slate', 'henge', 'focused-lightning', 'energy', ['storm', 'lightning', 'rain'], {
    caster: 'priest',
    fade: true,
    size: 360,
  }),
  clairvoyance: defineScene('gold/teal', 'castle', 'crystal-eye', 'solid', ['sphere', 'ripples'], { hue: 'aqua' }),
  'conjure-animals': defineScene('aqua/moss', 'forest', 'wolf-head', 'ghost', ['fog'], { formation: 'flanked' }),
  counterspell: defineScene('arcane/wine', 'ruins', 'shield-reflect', 'solid', ['beam', 'shards'], {
    caster: 'wizard',
    target: 'mage',
    x: 510,
    size: 280,
  }),
  'create-food-and-water': defineScene('gold/moss', 'hall', 'cornucopia', 'solid', ['altar', 'sparkles'], {
    y: 275,
    size: 320,
  }),
  daylight: defineScene('holy/day', 'cavern', 'sun', 'energy', ['rays']),
  'dispel-magic': defineScene('azure/plum', 'library', 'magic-swirl', 'ghost', ['shards', 'runes'], { size: 380 }),
  fear: defineScene('arcane/slate', 'graveyard', 'terror', 'ghost', ['cone'], {
    caster: 'mage',
    target: 'victim',
    mirror: true,
  }),
  fireball: defineScene('fire/navy', 'ruins', 'burning-meteor', 'energy', ['burst', 'debris'], {
    caster: 'wizard',
    size: 290,
    rotation: -20,
  }),
  fly: defineScene('aqua/dusk', 'clouds', 'flyer', 'shadow', ['wind', 'aura'], { size: 420 }),
  'gaseous-form': defineScene('silver/plum', 'dungeon', 'smoking-orb', 'ghost', ['cloud'], { size: 400 }),
  'glyph-of-warding': defineScene('fire/teal', 'crypt', 'pentagram-rose', 'energy', ['sigil', 'cracks'], { size: 300 }),
  haste: defineScene('gold/violet', 'city', 'wingfoot', 'solid', ['wind'], { formation: 'echo', x: 510, size: 320 }),
  'hypnotic-pattern': defineScene('fey/navy', 'hall', 'oily-spiral', 'energy', ['vortex', 'colors', 'crowd'], {
    size: 270,
  }),
  'lightning-bolt': defineScene('azure/umber', 'crypt', 'lightning-branches', 'energy', ['arc'], {
    caster: 'sorceress',
    rotation: -65,
    fade: true,
    size: 380,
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
  'protection-from-energy': defineScene('aqua/wine', 'volcano', 'energy-shield', 'solid', ['meteors', 'sphere'], {
    size: 290,
  }),
  'remove-curse': defineScene('holy/plum', 'temple', 'breaking-chain', 'solid', ['burst', 'shards'], { hue: 'silver' }),
  revivify: defineScene('gold/navy', 'battlefield', 'heart-organ', 'solid', ['sparks'], {
    hue: 'blood',
    size: 290,
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 385, 290])],
  }),
  sending: defineScene('azure/dusk', 'mountains', 'envelope', 'solid', ['trail', 'runes'], {
    caster: 'mage',
    hue: 'holy',
    size: 250,
    mirror: true,
  }),
  'sleet-storm': defineScene('ice/slate', 'lake', 'snowing', 'solid', ['storm', 'rain', 'snow', 'spikes'], { y: 230 }),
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
  'spirit-guardians': defineScene('holy/navy', 'ruins', 'angel-wings', 'ghost', ['helix'], {
    formation: 'swarm',
    size: 300,
  }),
  'stinking-cloud': defineScene('acid/umber', 'city', 'bad-breath', 'shadow', ['cloud', 'bubbles'], { size: 300 }),
  'tiny-hut': defineScene('gold/navy', 'forest', 'camping-tent', 'solid', ['dome', 'snow'], {
    grounded: true,
    size: 300,
    hue: 'copper',
  }),
  tongues: defineScene('rose/dawn', 'city', 'parrot-head', 'solid', ['runes', 'ripples'], { size: 310, hue: 'jade' }),
  'vampiric-touch': defineScene('blood/violet', 'graveyard', 'pretty-fangs', 'solid', ['tether'], {
    caster: 'mage',
    hue: 'silver',
  }),
  'water-breathing': defineScene('aqua/navy', 'seabed', 'mermaid', 'solid', ['bubbles'], { size: 390 }),
  'water-walk': defineScene('ice/dawn', 'sea', 'barefoot', 'solid', ['pool'], {
    grounded: true,
    size: 330,
    hue: 'holy',
  }),
  'wind-wall': defineScene('silver/day', 'meadow', 'arrow-flights', 'solid', ['updraft', 'updraft', 'leaves'], {
    size: 250,
    caster: 'wizard',
    hue: 'copper',
  }),
};
