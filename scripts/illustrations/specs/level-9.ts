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
  imprisonment: defineScene('azure/slate', 'cavern', 'bird-cage', 'solid', ['chains', 'aura'], {
    size: 400,
    hue: 'silver',
    y: 280,
    supports: [placeMotif('kneeler', 'shadow', [450, 340, 200])],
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
  'prismatic-wall': defineScene('silver/navy', 'desert', 'seven-pointed-star', 'ghost', ['prismWall', 'colors'], {
    caster: 'wizard',
    size: 150,
    y: 290,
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
  'true-resurrection': defineScene('holy/dusk', 'clouds', 'angel-wings', 'solid', ['rays', 'shaft'], {
    hue: 'gold',
    size: 330,
    y: 220,
    supports: [placeMotif('sleeper', 'shadow', [450, 335, 380])],
  }),
  weird: defineScene('fey/wine', 'astral', 'gooey-daemon', 'shadow', ['vortex', 'crowd', 'aura']),
  wish: defineScene('gold/navy', 'desert', 'magic-lamp', 'solid', ['aura', 'sparkles', 'helix'], { y: 300, size: 380 }),
};
