import { createDarkvisionTrait, createSpellAbilityChoice } from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';

export const gnome: Species = {
  id: 'gnome',
  name: 'Gnome',
  source: 'official',
  summary: 'Small and strong-minded, with a gift for illusions or clockwork.',
  speed: 30,
  size: ['small'],
  darkvision: 60,
  traits: [
    createDarkvisionTrait('gnome', 60),
    {
      id: 'gnome/gnomish-cunning',
      level: 1,
      name: 'Gnomish Cunning',
      text: 'Your Intelligence, Wisdom and Charisma saves all have [Advantage](rule:advantage).',
      effects: [
        { op: 'advantage', target: 'save.int' },
        { op: 'advantage', target: 'save.wis' },
        { op: 'advantage', target: 'save.cha' },
      ],
    },
    {
      id: 'gnome/gnomish-lineage',
      level: 1,
      name: 'Gnomish Lineage',
      text: `Pick a lineage, and Intelligence, Wisdom or Charisma as the spellcasting ability for its spells.

### Forest Gnome

You know [Minor Illusion](spell:minor-illusion), and [Speak with Animals](spell:speak-with-animals) is always prepared. It has as many free castings as your Proficiency Bonus, all restored by a [Long Rest](rule:long-rest), and your spell slots can cast it too.

### Rock Gnome

You know [Mending](spell:mending) and [Prestidigitation](spell:prestidigitation). A 10-minute casting of Prestidigitation builds a Tiny clockwork device (AC 5, 1 HP), like a music box or a toy.

- **Function:** one effect of that spell, fixed when you build it. If the effect has options, fix one of those too: a device can light fires or snuff them, not both.
- **Activation:** any creature's touch, as a [Bonus Action](rule:bonus-action).
- **Limit:** three devices at once. Each falls apart after 8 hours, or when you touch it and take it apart with a [Utilize](rule:utilize) action.`,
      choices: [
        {
          id: 'gnome/lineage',
          name: 'Gnomish Lineage',
          kind: 'option',
          count: 1,
          suggested: ['forest-gnome'],
          options: [
            {
              id: 'forest-gnome',
              name: 'Forest Gnome',
              text: 'Minor Illusion, and free castings of Speak with Animals.',
              grantedSpells: [
                { spellId: 'minor-illusion' },
                { spellId: 'speak-with-animals', freeUses: { count: { from: 'proficiency' }, refresh: 'long' } },
              ],
            },
            {
              id: 'rock-gnome',
              name: 'Rock Gnome',
              text: 'Mending, Prestidigitation and up to three clockwork devices.',
              grantedSpells: [{ spellId: 'mending' }, { spellId: 'prestidigitation' }],
            },
          ],
        },
        createSpellAbilityChoice('gnome/spell-ability'),
      ],
    },
  ],
};
