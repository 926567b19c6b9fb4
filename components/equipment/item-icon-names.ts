import type { IconName } from '@/components/ui/icon';
import type { Item } from '@/types/item';

/** The first pattern that matches an item's id gives its icon. */
const ICONS_BY_ID_PATTERN: [RegExp, IconName][] = [
  [/-pack$|^backpack/, 'bag-personal-outline'],
  [/bow$/, 'bow-arrow'],
  [/axe$|^halberd/, 'axe-battle'],
  [/hammer$|^maul/, 'hammer'],
  [/^(mace|flail|morningstar|club|greatclub)$/, 'mace'],
  [/^(spear|javelin|pike|lance|trident|glaive|quarterstaff|pole|dart)$/, 'spear'],
  [/^(musket|pistol)$/, 'pistol'],
  [/^dagger/, 'knife-military'],
  [/^(arrows|bolts|needles|quiver|crossbow-bolt-case)$/, 'arrow-projectile-multiple'],
  [/^(acid|alchemists|antitoxin|holy-water|potion|vial|perfume|oil)|poison/, 'bottle-tonic-outline'],
  [/^(waterskin|flask|jug|glass-bottle)$/, 'water-outline'],
  [/^(torch|candle|tinderbox|lamp)$|lantern/, 'fire'],
  [/book$/, 'book-open-page-variant-outline'],
  [/scroll|^(map|paper|parchment)$/, 'script-text-outline'],
  [/^ink|^calligraphers/, 'feather'],
  [/-focus-|^component/, 'magic-staff'],
  [/^holy-symbol/, 'white-balance-sunny'],
  [/clothes$|^(robe|costume|disguise-kit)$/, 'hanger'],
  [/^(tent|bedroll|blanket)$/, 'tent'],
  [/^(rope|string|chain|manacles|net)$/, 'link-variant'],
  [/^(lock|thieves-tools)$/, 'key-variant'],
  [/^(chest|barrel)$/, 'treasure-chest-outline'],
  [/^(rations|iron-pot|cooks-utensils)$/, 'food-drumstick-outline'],
  [/^(healers|herbalism)-kit$/, 'medical-bag'],
];

const TOOL_ICONS = {
  artisan: 'hammer-wrench',
  instrument: 'music',
  gaming: 'dice-multiple-outline',
  other: 'tools',
} as const;

/** Without `item`, returns the icon of a custom item. */
export function getItemIconName(item: Item | undefined): IconName {
  if (!item) return 'shimmer';
  if (item.kind === 'armor') return item.category === 'shield' ? 'shield-outline' : 'tshirt-crew-outline';
  const match = ICONS_BY_ID_PATTERN.find(([pattern]) => pattern.test(item.id));
  if (match) return match[1];
  if (item.kind === 'weapon') return item.isRanged ? 'target' : 'sword';
  return item.kind === 'tool' ? TOOL_ICONS[item.category] : 'sack-outline';
}
