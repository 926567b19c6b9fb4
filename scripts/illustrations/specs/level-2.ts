import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_2_SPECS: SpecsById = {
  'acid-arrow': defineScene('acid/navy', 'ruins', 'barbed-arrow', 'solid', ['trail', 'bubbles'], {
    caster: 'wizard',
    rotation: -57,
    size: 340,
  }),
  aid: defineScene('gold/teal', 'battlefield', 'heart-shield', 'solid', ['crowd', 'rays'], { y: 230, size: 310 }),
  'alter-self': defineScene('aqua/plum', 'lake', 'triton-head', 'solid', ['helix']),
  'animal-messenger': defineScene('holy/day', 'clouds', 'dove', 'solid', ['wind'], {
    y: 230,
    supports: [placeMotif('tied-scroll', 'solid', [530, 400, 130], { hue: 'copper' })],
  }),
  'arcane-lock': defineScene('arcane/umber', 'dungeon', 'padlock', 'solid', ['chains', 'sigil'], {
    size: 270,
    hue: 'gold',
  }),
  'arcanists-magic-aura': defineScene('fey/navy', 'library', 'gem-pendant', 'solid', ['aura', 'colors'], {
    hue: 'gold',
  }),
  augury: defineScene('gold/violet', 'henge', 'rune-stone', 'solid', ['runes', 'circle'], { hue: 'stone', size: 290 }),
  barkskin: defineScene('leaf/umber', 'grove', 'shoulder-armor', 'solid', ['vines', 'leaves', 'aura'], {
    size: 370,
    hue: 'stone',
  }),
  'blindness-deafness': defineScene('arcane/slate', 'crypt', 'blindfold', 'solid', ['vortex'], { hue: 'silver' }),
  blur: defineScene('azure/plum', 'city', 'sorceress', 'ghost', ['wind'], {
    grounded: true,
    formation: 'echo',
    x: 540,
    size: 400,
  }),
  'calm-emotions': defineScene('rose/dawn', 'lake', 'lotus', 'solid', ['pool', 'aura'], { grounded: true }),
  'continual-flame': defineScene('fire/navy', 'dungeon', 'torch', 'energy', ['rays']),
  darkness: defineScene('arcane/slate', 'ruins', 'spiky-eclipse', 'ghost', ['void'], { size: 330 }),
  darkvision: defineScene('jade/navy', 'cavern', 'beast-eye', 'energy', ['fog']),
  'detect-thoughts': defineScene('rose/violet', 'hall', 'brain', 'ghost', ['tether', 'ripples'], {
    caster: 'mage',
    size: 280,
  }),
  'dragons-breath': defineScene('fire/teal', 'mountains', 'dragon-head', 'solid', ['cone'], {
    x: 320,
    y: 290,
    size: 380,
    hue: 'jade',
    fade: true,
    origin: { x: 440, y: 335 },
    focus: { x: 640, y: 350 },
  }),
  'enhance-ability': defineScene('gold/wine', 'temple', 'biceps', 'solid', ['burst'], { hue: 'copper' }),
  'enlarge-reduce': defineScene('aqua/dusk', 'meadow', 'berserker', 'shadow', ['updraft', 'aura'], {
    grounded: true,
    size: 500,
    x: 410,
    supports: [placeMotif('berserker', 'shadow', [640, 440, 130])],
  }),
  enthrall: defineScene('gold/plum', 'hall', 'lyre', 'solid', ['notes', 'crowd'], { y: 235 }),
  'find-steed': defineScene('holy/teal', 'meadow', 'steed', 'solid', ['circle', 'rays'], { grounded: true, size: 410 }),
  'find-traps': defineScene('blood/slate', 'dungeon', 'wolf-trap', 'solid', ['circle', 'aura'], {
    y: 370,
    size: 370,
    hue: 'silver',
    caster: 'traveler',
    x: 500,
  }),
  'flame-blade': defineScene('fire/violet', 'forest', 'relic-blade', 'energy', ['aura'], { size: 420 }),
  'flaming-sphere': defineScene('fire/moss', 'ruins', 'burning-round-shot', 'energy', ['flames', 'cracks'], {
    grounded: true,
    caster: 'mage',
    mirror: true,
  }),
  'gentle-repose': defineScene('silver/navy', 'crypt', 'sarcophagus', 'solid', ['shaft', 'fog'], {
    grounded: true,
    hue: 'holy',
  }),
  'gust-of-wind': defineScene('ice/dawn', 'desert', 'wind-slap', 'ghost', ['wind', 'leaves'], {
    caster: 'sorceress',
    fade: true,
    size: 380,
  }),
  'heat-metal': defineScene('fire/slate', 'cavern', 'anvil-impact', 'energy', ['cracks'], { grounded: true }),
  'hold-person': defineScene('gold/violet', 'city', 'manacles', 'solid', ['chains'], { size: 290, hue: 'silver' }),
  invisibility: defineScene('ice/teal', 'grove', 'traveler', 'ghost', ['sparkles'], {
    grounded: true,
    size: 410,
    opacity: 0.7,
  }),
  knock: defineScene('gold/navy', 'crypt', 'padlock-open', 'solid', ['ripples', 'shards'], { size: 300 }),
  'lesser-restoration': defineScene('jade/navy', 'lake', 'heart-drop', 'solid', ['helix', 'sparkles'], { size: 290 }),
  levitate: defineScene('arcane/dusk', 'mountains', 'floater', 'shadow', ['updraft', 'aura', 'debris'], { y: 230 }),
  'locate-animals-or-plants': defineScene('leaf/navy', 'forest', 'paw-print', 'energy', ['path', 'leaves'], {
    size: 270,
    y: 230,
  }),
  'locate-object': defineScene('gold/teal', 'sea', 'compass', 'solid', ['ripples'], { size: 320 }),
  'magic-mouth': defineScene('rose/slate', 'dungeon', 'lips', 'solid', ['ripples', 'runes']),
  'magic-weapon': defineScene('azure/umber', 'hall', 'magic-axe', 'solid', ['sigil', 'aura'], { hue: 'silver' }),
  'mind-spike': defineScene('fey/navy', 'astral', 'frontal-lobe', 'solid', ['beam', 'shards'], {
    caster: 'mage',
    size: 300,
    y: 280,
    focus: { x: 545, y: 200 },
  }),
  'mirror-image': defineScene('aqua/violet', 'temple', 'wizard', 'solid', ['sparkles'], {
    grounded: true,
    formation: 'flanked',
    size: 370,
  }),
  'misty-step': defineScene('silver/teal', 'swamp', 'footsteps', 'energy', ['cloud', 'fog'], {
    size: 240,
    y: 330,
    supports: [placeMotif('leaper', 'ghost', [230, 330, 290]), placeMotif('leaper', 'shadow', [660, 330, 290])],
  }),
  moonbeam: defineScene('silver/navy', 'henge', 'moon', 'solid', ['shaft', 'pillar'], {
    size: 230,
    y: 170,
    hue: 'holy',
  }),
  'pass-without-trace': defineScene('jade/slate', 'forest', 'hooded-assassin', 'shadow', ['fog', 'leaves'], {
    grounded: true,
  }),
  'phantasmal-force': defineScene('fey/wine', 'cavern', 'spectre', 'ghost', ['vortex'], {
    caster: 'victim',
    size: 370,
  }),
  'prayer-of-healing': defineScene('jade/violet', 'temple', 'prayer-beads', 'solid', ['shaft', 'crowd'], {
    hue: 'gold',
    y: 235,
  }),
  'protection-from-poison': defineScene('aqua/moss', 'swamp', 'snake-jar', 'solid', ['sphere'], {
    size: 310,
    hue: 'acid',
  }),
  'ray-of-enfeeblement': defineScene('arcane/umber', 'graveyard', 'broken-bone', 'solid', ['beam'], {
    caster: 'wizard',
    hue: 'holy',
    size: 280,
    mirror: true,
  }),
  'rope-trick': defineScene('gold/navy', 'meadow', 'rope-coil', 'solid', ['rope'], {
    y: 420,
    size: 170,
    hue: 'copper',
    caster: 'traveler',
    x: 480,
  }),
  'scorching-ray': defineScene('fire/plum', 'desert', 'ember-shot', 'energy', ['darts'], {
    caster: 'sorceress',
    rotation: -55,
    size: 200,
  }),
  'see-invisibility': defineScene('aqua/slate', 'crypt', 'semi-closed-eye', 'solid', ['rays'], {
    size: 290,
    supports: [placeMotif('haunting', 'ghost', [720, 340, 200]), placeMotif('ghost', 'ghost', [190, 330, 170])],
  }),
  shatter: defineScene('ice/wine', 'hall', 'shattered-glass', 'solid', ['ripples', 'shards']),
  'shining-smite': defineScene('holy/navy', 'battlefield', 'shining-sword', 'solid', ['rays', 'sparkles'], {
    hue: 'gold',
  }),
  silence: defineScene('silver/teal', 'library', 'mute', 'ghost', ['dome'], { fade: true, y: 310, size: 340 }),
  'spider-climb': defineScene('silver/violet', 'castle', 'spider-alt', 'solid', ['stoneWall'], {
    hue: 'blood',
    x: 500,
    size: 290,
    y: 300,
    rotation: 160,
  }),
  'spike-growth': defineScene('leaf/wine', 'meadow', 'thorny-tentacle', 'shadow', ['thorns', 'spikes', 'aura'], {
    grounded: true,
    size: 300,
  }),
  'spiritual-weapon': defineScene('gold/navy', 'temple', 'warhammer', 'ghost', ['tether'], {
    caster: 'mage',
    size: 370,
  }),
  suggestion: defineScene('rose/teal', 'city', 'snake-tongue', 'solid', ['vortex'], { hue: 'jade', size: 310 }),
  'warding-bond': defineScene('gold/slate', 'castle', 'linked-rings', 'solid', ['tether'], {
    caster: 'sorceress',
    target: 'knight',
    x: 500,
    size: 270,
  }),
  web: defineScene('silver/moss', 'cavern', 'spider-web', 'ghost', ['fog'], {
    size: 520,
    supports: [placeMotif('hanging-spider', 'solid', [560, 190, 190], { hue: 'blood' })],
  }),
  'zone-of-truth': defineScene('azure/dusk', 'temple', 'scales', 'solid', ['circle', 'shaft'], {
    grounded: true,
    hue: 'gold',
  }),
};
