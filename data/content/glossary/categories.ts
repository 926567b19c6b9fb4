/** In display order. `icon` is a MaterialCommunityIcons glyph name. */
export const GLOSSARY_CATEGORIES = [
  { name: 'Conditions', icon: 'account-alert-outline' },
  { name: 'Actions', icon: 'gesture-tap' },
  { name: 'Combat', icon: 'sword-cross' },
  { name: 'Damage and Healing', icon: 'heart-pulse' },
  { name: 'Rolls and Abilities', icon: 'dice-d20-outline' },
  { name: 'Skills', icon: 'bullseye-arrow' },
  { name: 'Spellcasting', icon: 'auto-fix' },
  { name: 'Areas of Effect', icon: 'shape-outline' },
  { name: 'Movement', icon: 'run' },
  { name: 'Senses and Light', icon: 'eye-outline' },
  { name: 'Weapons and Armor', icon: 'shield-sword-outline' },
  { name: 'Rests and Hazards', icon: 'campfire' },
  { name: 'Characters and Creatures', icon: 'account-group-outline' },
  { name: 'Adventures and Objects', icon: 'map-outline' },
] as const;

export type GlossaryCategoryName = (typeof GLOSSARY_CATEGORIES)[number]['name'];
