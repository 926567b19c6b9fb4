import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_0_SPECS: SpecsById = {
  'acid-splash': defineScene('acid/plum', 'dungeon', 'droplet-splash', 'energy', ['trail', 'bubbles', 'pool'], {
    caster: 'mage',
    size: 270,
    y: 300,
  }),
  'chill-touch': defineScene('ice/slate', 'graveyard', 'skeletal-hand', 'ghost', ['fog', 'snow'], {
    size: 390,
    rotation: 15,
  }),
  'dancing-lights': defineScene('gold/teal', 'swamp', 'fireflake', 'energy', ['orbs', 'helix'], {
    size: 170,
    caster: 'sorceress',
    x: 500,
    formation: 'swarm',
  }),
  druidcraft: defineScene('leaf/dawn', 'meadow', 'daisy', 'solid', ['leaves', 'aura'], {
    size: 290,
    y: 225,
    hue: 'holy',
    supports: [placeMotif('open-palm', 'shadow', [420, 400, 380])],
  }),
  'eldritch-blast': defineScene('fey/teal', 'ruins', 'evil-comet', 'energy', ['beam', 'sparks'], {
    caster: 'mage',
    rotation: -62,
    size: 260,
  }),
  elementalism: defineScene('aqua/umber', 'henge', 'triple-yin', 'solid', ['vortex'], {
    size: 220,
    supports: [
      placeMotif('small-fire', 'energy', [265, 150, 140], { hue: 'fire' }),
      placeMotif('water-drop', 'solid', [635, 150, 130], { hue: 'azure' }),
      placeMotif('stone-pile', 'solid', [265, 390, 140], { hue: 'stone' }),
      placeMotif('whirlwind', 'ghost', [635, 390, 140], { hue: 'silver' }),
    ],
  }),
  'fire-bolt': defineScene('fire/navy', 'castle', 'fire-ray', 'energy', ['trail'], {
    caster: 'wizard',
    rotation: -60,
    size: 240,
    target: 'werewolf',
  }),
  guidance: defineScene('holy/violet', 'mountains', 'polar-star', 'energy', ['rays', 'path'], {
    size: 260,
    y: 190,
    caster: 'traveler',
    x: 500,
  }),
  light: defineScene('gold/slate', 'cavern', 'lantern-flame', 'solid', ['rays']),
  'mage-hand': defineScene('azure/umber', 'library', 'magic-palm', 'ghost', ['tether'], {
    caster: 'wizard',
    rotation: 25,
    mirror: true,
    supports: [placeMotif('key', 'solid', [660, 120, 140], { hue: 'gold' })],
  }),
  mending: defineScene('gold/teal', 'hall', 'broken-pottery', 'solid', ['altar', 'sparkles'], {
    y: 280,
    size: 300,
    hue: 'copper',
    supports: [placeMotif('sewing-needle', 'energy', [590, 170, 190])],
  }),
  message: defineScene('aqua/plum', 'city', 'human-ear', 'ghost', ['waves'], { caster: 'mage', size: 260 }),
  'minor-illusion': defineScene('fey/navy', 'grove', 'rabbit', 'ghost', ['circle', 'sparkles'], {
    grounded: true,
    size: 300,
  }),
  'poison-spray': defineScene('acid/violet', 'swamp', 'rattlesnake', 'shadow', ['cone', 'bubbles'], {
    caster: 'sorceress',
    size: 220,
    mirror: true,
  }),
  prestidigitation: defineScene('rose/violet', 'hall', 'smoking-finger', 'solid', ['colors', 'aura']),
  'produce-flame': defineScene('fire/teal', 'forest', 'flame', 'energy', ['aura'], {
    size: 240,
    y: 215,
    supports: [placeMotif('open-palm', 'shadow', [410, 390, 420])],
  }),
  'ray-of-frost': defineScene('ice/violet', 'lake', 'snowflake-2', 'solid', ['beam', 'snow'], {
    caster: 'sorceress',
    size: 230,
  }),
  resistance: defineScene('gold/wine', 'battlefield', 'shield-echoes', 'solid', ['ripples'], { size: 320 }),
  'sacred-flame': defineScene('holy/navy', 'temple', 'fire-bowl', 'solid', ['pillar', 'altar'], {
    y: 290,
    size: 290,
    hue: 'gold',
  }),
  shillelagh: defineScene('leaf/umber', 'grove', 'wood-club', 'solid', ['aura', 'leaves'], {
    size: 390,
    hue: 'copper',
  }),
  'shocking-grasp': defineScene('azure/slate', 'dungeon', 'gauntlet', 'solid', ['sparks', 'aura'], {
    size: 380,
    hue: 'silver',
  }),
  'sorcerous-burst': defineScene('rose/navy', 'volcano', 'rolling-energy', 'energy', ['burst', 'colors'], {
    caster: 'sorceress',
    size: 250,
    mirror: true,
  }),
  'spare-the-dying': defineScene('jade/dusk', 'battlefield', 'sleeper', 'shadow', ['shaft'], {
    grounded: true,
    size: 430,
    supports: [placeMotif('hearts', 'energy', [450, 240, 170])],
  }),
  'starry-wisp': defineScene('silver/violet', 'meadow', 'star-swirl', 'energy', ['trail', 'sparkles'], {
    caster: 'mage',
  }),
  thaumaturgy: defineScene('gold/wine', 'crypt', 'burning-eye', 'energy', ['ripples', 'cracks']),
  'true-strike': defineScene('azure/dusk', 'castle', 'piercing-sword', 'solid', ['sigil', 'sparkles'], {
    size: 400,
    hue: 'silver',
  }),
  'vicious-mockery': defineScene('rose/teal', 'city', 'jester-hat', 'solid', ['ripples', 'notes']),
};
