import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_6_SPECS: SpecsById = {
  'blade-barrier': defineScene('silver/wine', 'battlefield', 'spinning-blades', 'solid', ['tornado', 'shards'], {
    size: 300,
  }),
  'chain-lightning': defineScene('azure/violet', 'ruins', 'lightning-helix', 'energy', ['arc', 'sparks'], {
    caster: 'wizard',
    target: 'knight',
    size: 190,
  }),
  'circle-of-death': defineScene('jade/slate', 'graveyard', 'death-zone', 'solid', ['circle', 'fog'], {
    grounded: true,
    hue: 'silver',
  }),
  'conjure-fey': defineScene('fey/teal', 'grove', 'unicorn', 'ghost', ['orbs', 'portal'], { size: 290 }),
  contingency: defineScene('gold/navy', 'library', 'time-trap', 'solid', ['sigil'], { size: 300 }),
  'create-undead': defineScene('acid/plum', 'crypt', 'shambling-zombie', 'shadow', ['fog', 'aura'], {
    grounded: true,
    formation: 'row',
  }),
  disintegrate: defineScene('jade/wine', 'dungeon', 'disintegrate', 'solid', ['beam', 'shards'], {
    caster: 'mage',
    fade: true,
    size: 390,
    hue: 'holy',
  }),
  eyebite: defineScene('blood/navy', 'swamp', 'evil-eyes', 'energy', ['vortex'], { size: 440 }),
  'find-the-path': defineScene('gold/teal', 'mountains', 'astrolabe', 'solid', ['path', 'sparkles'], {
    size: 270,
    caster: 'traveler',
    x: 500,
    y: 220,
  }),
  'flesh-to-stone': defineScene('jade/umber', 'ruins', 'medusa-head', 'solid', ['aura', 'debris'], {
    hue: 'stone',
    size: 390,
  }),
  forbiddance: defineScene('blood/slate', 'temple', 'closed-doors', 'solid', ['chains', 'dome'], {
    grounded: true,
    size: 300,
    hue: 'gold',
  }),
  'freezing-sphere': defineScene('ice/violet', 'sea', 'frozen-orb', 'solid', ['burst', 'spikes'], { size: 280 }),
  'globe-of-invulnerability': defineScene(
    'gold/plum',
    'castle',
    'meditation',
    'shadow',
    ['sphere', 'aura', 'lightning'],
    { size: 290 },
  ),
  'guards-and-wards': defineScene('aqua/navy', 'crypt', 'guards', 'solid', ['runes', 'fog'], {
    size: 390,
    fade: true,
    hue: 'silver',
  }),
  harm: defineScene('blood/moss', 'graveyard', 'shattered-heart', 'solid', ['tether', 'shards'], {
    caster: 'mage',
    mirror: true,
  }),
  heal: defineScene('holy/teal', 'meadow', 'health-potion', 'solid', ['rays', 'helix'], { hue: 'rose' }),
  'heroes-feast': defineScene('gold/wine', 'hall', 'jeweled-chalice', 'solid', ['altar', 'rays'], {
    y: 280,
    size: 300,
    supports: [
      placeMotif('chicken-leg', 'solid', [280, 370, 150], { hue: 'copper' }),
      placeMotif('fruit-bowl', 'solid', [620, 365, 160], { hue: 'leaf' }),
    ],
  }),
  'instant-summons': defineScene('azure/umber', 'library', 'saphir', 'solid', ['burst'], {
    size: 240,
    y: 220,
    supports: [placeMotif('open-palm', 'shadow', [420, 400, 380])],
  }),
  'irresistible-dance': defineScene('rose/violet', 'hall', 'dancer', 'shadow', ['notes', 'helix', 'aura'], {
    grounded: true,
    size: 410,
  }),
  'magic-jar': defineScene('aqua/plum', 'crypt', 'bottled-shadow', 'solid', ['tether'], { caster: 'victim' }),
  'mass-suggestion': defineScene('fey/dusk', 'city', 'snake-spiral', 'solid', ['vortex', 'crowd'], {
    size: 280,
    hue: 'gold',
  }),
  'move-earth': defineScene('stone/dusk', 'desert', 'peaks', 'solid', ['debris', 'cracks'], {
    grounded: true,
    size: 420,
    caster: 'mage',
  }),
  'planar-ally': defineScene('gold/navy', 'astral', 'djinn', 'solid', ['portal'], { hue: 'azure', size: 310 }),
  'programmed-illusion': defineScene('arcane/wine', 'dungeon', 'theater-curtains', 'solid', ['sparkles'], {
    size: 400,
    hue: 'blood',
    supports: [placeMotif('dancer', 'ghost', [450, 290, 240])],
  }),
  sunbeam: defineScene('holy/slate', 'forest', 'sun-spear', 'energy', ['beam', 'rays'], {
    caster: 'sorceress',
    hue: 'gold',
    rotation: -140,
  }),
  'transport-via-plants': defineScene('jade/dusk', 'grove', 'willow-tree', 'solid', ['portal', 'leaves'], {
    hue: 'leaf',
    size: 320,
  }),
  'true-seeing': defineScene('gold/violet', 'temple', 'all-seeing-eye', 'solid', ['rays'], { fade: true, size: 440 }),
  'wall-of-ice': defineScene('ice/plum', 'cavern', 'crystal-growth', 'solid', ['crystalWall', 'snow'], {
    caster: 'mage',
    grounded: true,
    size: 360,
  }),
  'wall-of-thorns': defineScene('leaf/dusk', 'meadow', 'light-thorny-triskelion', 'shadow', ['thornWall', 'aura'], {
    size: 300,
    y: 310,
  }),
  'wind-walk': defineScene('silver/navy', 'clouds', 'fluffy-wing', 'ghost', ['wind'], {
    size: 280,
    y: 290,
    supports: [placeMotif('flyer', 'ghost', [680, 170, 250]), placeMotif('flyer', 'ghost', [230, 220, 210])],
  }),
  'word-of-recall': defineScene('holy/navy', 'clouds', 'greek-temple', 'solid', ['shaft', 'runes'], { y: 290 }),
};
