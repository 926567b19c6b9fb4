import { defineScene, placeMotif, type SpecsById } from '@/scripts/illustrations/spec';

export const LEVEL_9_SPECS: SpecsById = {
  'astral-projection': defineScene('silver/violet', 'astral', 'wing-cloak', 'ghost', ['helix', 'sparkles'], {
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 385, 290])],
  }),
  foresight: defineScene('aqua/navy', 'henge', 'warlock-eye', 'energy', ['sigil']),
  gate: defineScene('fire/plum', 'ruins', 'magic-gate', 'solid', ['portal'], {
    caster: 'priest',
    size: 330,
    x: 520,
    hue: 'stone',
  }),
  imprisonment: defineScene('azure/slate', 'cavern', 'imprisoned', 'shadow', ['chains', 'sphere', 'aura'], {
    size: 300,
  }),
  'mass-heal': defineScene('jade/dawn', 'battlefield', 'hand-of-god', 'solid', ['shaft', 'crowd', 'sparkles'], {
    y: 170,
    size: 400,
    fade: true,
    hue: 'holy',
  }),
  'meteor-swarm': defineScene('fire/navy', 'city', 'fragmented-meteor', 'energy', ['meteors', 'flames'], { size: 380 }),
  'power-word-heal': defineScene('holy/teal', 'temple', 'crowned-heart', 'solid', ['waves', 'rays'], {
    caster: 'sorceress',
    hue: 'rose',
  }),
  'power-word-kill': defineScene('blood/slate', 'crypt', 'crowned-skull', 'solid', ['waves'], {
    caster: 'mage',
    hue: 'silver',
    mirror: true,
  }),
  'prismatic-wall': defineScene('silver/navy', 'desert', 'beveled-star', 'energy', ['prismWall'], {
    caster: 'wizard',
    size: 200,
  }),
  shapechange: defineScene('jade/dusk', 'mountains', 'spiked-dragon-head', 'solid', ['helix'], {
    caster: 'sorceress',
    size: 360,
  }),
  'storm-of-vengeance': defineScene('arcane/slate', 'sea', 'tornado', 'energy', ['storm', 'lightning', 'rain'], {
    y: 300,
    size: 380,
  }),
  'time-stop': defineScene('gold/violet', 'city', 'sands-of-time', 'solid', ['sigil', 'shards']),
  'true-polymorph': defineScene('fey/moss', 'swamp', 'frog-prince', 'solid', ['helix', 'sparkles'], {
    grounded: true,
    hue: 'leaf',
  }),
  'true-resurrection': defineScene('holy/day', 'clouds', 'heaven-gate', 'solid', ['rays', 'shaft'], {
    hue: 'gold',
    size: 390,
  }),
  weird: defineScene('fey/wine', 'astral', 'gooey-daemon', 'shadow', ['vortex', 'tentacles', 'crowd']),
  wish: defineScene('gold/navy', 'desert', 'magic-lamp', 'solid', ['aura', 'sparkles', 'helix'], { y: 300, size: 380 }),
};
