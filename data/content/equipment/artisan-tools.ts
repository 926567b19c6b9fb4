import type { Tool } from '@/types/item';

export const artisanTools: Tool[] = [
  {
    kind: 'tool',
    id: 'alchemists-supplies',
    name: "Alchemist's Supplies",
    category: 'artisan',
    costGp: 50,
    weightLb: 8,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** work out what a substance is (DC 15) or get a fire going (DC 15).
- **Craft:** Acid, Alchemist's Fire, Component Pouch, Oil, Paper, Perfume.`,
  },
  {
    kind: 'tool',
    id: 'brewers-supplies',
    name: "Brewer's Supplies",
    category: 'artisan',
    costGp: 20,
    weightLb: 9,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** tell whether a drink is poisoned (DC 15) or name an alcohol (DC 10).
- **Craft:** Antitoxin.`,
  },
  {
    kind: 'tool',
    id: 'calligraphers-supplies',
    name: "Calligrapher's Supplies",
    category: 'artisan',
    costGp: 10,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** write in an ornate hand that is hard to forge (DC 15).
- **Craft:** Ink, Spell Scroll.`,
  },
  {
    kind: 'tool',
    id: 'carpenters-tools',
    name: "Carpenter's Tools",
    category: 'artisan',
    costGp: 8,
    weightLb: 6,
    text: `- **Ability:** Strength.
- **[Utilize](rule:utilize):** force a door or container open, or seal it shut (DC 20).
- **Craft:** Barrel, Chest, Club, Greatclub, Ladder, Pole, Portable Ram, Quarterstaff, Torch.`,
  },
  {
    kind: 'tool',
    id: 'cartographers-tools',
    name: "Cartographer's Tools",
    category: 'artisan',
    costGp: 15,
    weightLb: 6,
    text: `- **Ability:** Wisdom.
- **[Utilize](rule:utilize):** map a small area (DC 15).
- **Craft:** Map.`,
  },
  {
    kind: 'tool',
    id: 'cobblers-tools',
    name: "Cobbler's Tools",
    category: 'artisan',
    costGp: 5,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** adjust footwear so that its wearer's next Dexterity ([Acrobatics](rule:acrobatics)) check has [Advantage](rule:advantage) (DC 10).
- **Craft:** Climber's Kit.`,
  },
  {
    kind: 'tool',
    id: 'cooks-utensils',
    name: "Cook's Utensils",
    category: 'artisan',
    costGp: 1,
    weightLb: 8,
    text: `- **Ability:** Wisdom.
- **[Utilize](rule:utilize):** make food taste better (DC 10) or tell whether it is spoiled or poisoned (DC 15).
- **Craft:** Rations.`,
  },
  {
    kind: 'tool',
    id: 'glassblowers-tools',
    name: "Glassblower's Tools",
    category: 'artisan',
    costGp: 30,
    weightLb: 5,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** learn what was in a glass object during the last 24 hours (DC 15).
- **Craft:** Glass Bottle, Magnifying Glass, Spyglass, Vial.`,
  },
  {
    kind: 'tool',
    id: 'jewelers-tools',
    name: "Jeweler's Tools",
    category: 'artisan',
    costGp: 25,
    weightLb: 2,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** appraise a gem (DC 15).
- **Craft:** Arcane Focus, Holy Symbol.`,
  },
  {
    kind: 'tool',
    id: 'leatherworkers-tools',
    name: "Leatherworker's Tools",
    category: 'artisan',
    costGp: 5,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** decorate a leather item (DC 10).
- **Craft:** Backpack, Crossbow Bolt Case, Hide Armor, Leather Armor, Map or Scroll Case, Parchment, Pouch, Quiver, Sling, Studded Leather Armor, Waterskin, Whip.`,
  },
  {
    kind: 'tool',
    id: 'masons-tools',
    name: "Mason's Tools",
    category: 'artisan',
    costGp: 10,
    weightLb: 8,
    text: `- **Ability:** Strength.
- **[Utilize](rule:utilize):** cut a hole or a symbol into stone (DC 10).
- **Craft:** Block and Tackle.`,
  },
  {
    kind: 'tool',
    id: 'painters-supplies',
    name: "Painter's Supplies",
    category: 'artisan',
    costGp: 10,
    weightLb: 5,
    text: `- **Ability:** Wisdom.
- **[Utilize](rule:utilize):** paint something you have seen well enough to be recognized (DC 10).
- **Craft:** Druidic Focus, Holy Symbol.`,
  },
  {
    kind: 'tool',
    id: 'potters-tools',
    name: "Potter's Tools",
    category: 'artisan',
    costGp: 10,
    weightLb: 3,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** learn what was in a ceramic object during the last 24 hours (DC 15).
- **Craft:** Jug, Lamp.`,
  },
  {
    kind: 'tool',
    id: 'smiths-tools',
    name: "Smith's Tools",
    category: 'artisan',
    costGp: 20,
    weightLb: 8,
    text: `- **Ability:** Strength.
- **[Utilize](rule:utilize):** force a door or container open (DC 20).
- **Craft:** Heavy armor, Medium armor other than Hide, Melee weapons other than the Club, Greatclub, Quarterstaff and Whip; also Ball Bearings, Bucket, Caltrops, Chain, Crowbar, Grappling Hook, Iron Pot, Iron Spikes, and both kinds of Bullets.`,
  },
  {
    kind: 'tool',
    id: 'tinkers-tools',
    name: "Tinker's Tools",
    category: 'artisan',
    costGp: 50,
    weightLb: 10,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** turn scrap into a Tiny item that holds together for 1 minute (DC 20).
- **Craft:** Bell, Bullseye Lantern, Flask, Hooded Lantern, Hunting Trap, Lock, Manacles, Mirror, Musket, Pistol, Shovel, Signal Whistle, Tinderbox.`,
  },
  {
    kind: 'tool',
    id: 'weavers-tools',
    name: "Weaver's Tools",
    category: 'artisan',
    costGp: 1,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** repair torn clothing (DC 10) or stitch a Tiny design (DC 10).
- **Craft:** Basket, Bedroll, Blanket, Fine Clothes, Net, Padded Armor, Robe, Rope, Sack, String, Tent, Traveler's Clothes.`,
  },
  {
    kind: 'tool',
    id: 'woodcarvers-tools',
    name: "Woodcarver's Tools",
    category: 'artisan',
    costGp: 1,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** decorate wood with a carved pattern (DC 10).
- **Craft:** Ranged weapons other than the Musket, Pistol and Sling; also Arcane Focus, Arrows, Bolts, Club, Druidic Focus, Greatclub, Ink Pen, Needles, Quarterstaff.`,
  },
];
