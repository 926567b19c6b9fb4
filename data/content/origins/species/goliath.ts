import type { Species } from '@/types/character-option';
import type { ActionDef, ChoiceOptionDef } from '@/types/feature';

function createGiantOption(giantName: string, action: Omit<ActionDef, 'id' | 'costs'>): ChoiceOptionDef {
  const id = `${giantName.toLowerCase()}-giant`;
  return {
    id,
    name: `${action.name} (${giantName} Giant)`,
    text: action.summary,
    actions: [
      {
        ...action,
        id: `goliath/${id}`,
        costs: [{ kind: 'resource', resourceId: 'goliath/giant-ancestry', amount: 1 }],
      },
    ],
  };
}

export const goliath: Species = {
  id: 'goliath',
  name: 'Goliath',
  source: 'official',
  summary: "Tall and fast, with a Giant's gift and, later, a Giant's size.",
  speed: 35,
  size: ['medium'],
  darkvision: 0,
  traits: [
    {
      id: 'goliath/giant-ancestry',
      level: 1,
      name: 'Giant Ancestry',
      text: `Pick one gift from your Giant forebears. It has as many uses as your Proficiency Bonus, all restored by a [Long Rest](rule:long-rest).

- **Cloud's Jaunt (Cloud Giant).** A [Bonus Action](rule:bonus-action) magically [teleports](rule:teleportation) you to an unoccupied space that you can see within 30 feet.
- **Fire's Burn (Fire Giant).** When your attack roll hits and deals damage, add 1d10 Fire damage.
- **Frost's Chill (Frost Giant).** When your attack roll hits and deals damage, add 1d6 Cold damage, and the target loses 10 feet of Speed until your next turn starts.
- **Hill's Tumble (Hill Giant).** When your attack roll hits and damages a Large or smaller creature, knock it [Prone](rule:prone).
- **Stone's Endurance (Stone Giant).** As a [Reaction](rule:reaction) to taking damage, reduce it by 1d12 + your Constitution modifier.
- **Storm's Thunder (Storm Giant).** As a Reaction when a creature within 60 feet damages you, deal it 1d8 Thunder damage.`,
      resources: [
        {
          id: 'goliath/giant-ancestry',
          name: 'Giant Ancestry',
          kind: 'counter',
          max: { from: 'proficiency' },
          refresh: 'long',
        },
      ],
      choices: [
        {
          id: 'goliath/ancestry',
          name: 'Giant Ancestry',
          kind: 'option',
          count: 1,
          suggested: ['stone-giant'],
          options: [
            createGiantOption('Cloud', {
              name: "Cloud's Jaunt",
              actionType: 'bonus',
              summary: 'Teleport up to 30 feet to an unoccupied space you can see.',
            }),
            createGiantOption('Fire', {
              name: "Fire's Burn",
              actionType: 'free',
              summary: 'Add 1d10 Fire damage to a hit that deals damage.',
              isRider: true,
              rolls: [{ kind: 'damage', dice: { count: 1, size: 10 }, damageTypes: ['fire'] }],
            }),
            createGiantOption('Frost', {
              name: "Frost's Chill",
              actionType: 'free',
              summary: 'Add 1d6 Cold damage to a damaging hit, and slow the target by 10 feet.',
              isRider: true,
              rolls: [{ kind: 'damage', dice: { count: 1, size: 6 }, damageTypes: ['cold'] }],
            }),
            createGiantOption('Hill', {
              name: "Hill's Tumble",
              actionType: 'free',
              summary: 'A damaging hit knocks a Large or smaller creature Prone.',
            }),
            createGiantOption('Stone', {
              name: "Stone's Endurance",
              actionType: 'reaction',
              summary: 'Reduce damage you take by 1d12 + your Constitution modifier.',
              rolls: [
                {
                  kind: 'other',
                  label: 'Damage reduced',
                  dice: { count: 1, size: 12 },
                  bonus: { from: 'abilityModifier', ability: 'con' },
                },
              ],
            }),
            createGiantOption('Storm', {
              name: "Storm's Thunder",
              actionType: 'reaction',
              summary: 'Deal 1d8 Thunder damage to a creature within 60 feet that damages you.',
              rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['thunder'] }],
            }),
          ],
        },
      ],
    },
    {
      id: 'goliath/large-form',
      level: 5,
      name: 'Large Form',
      text: `If there is room, a [Bonus Action](rule:bonus-action) makes you Large for 10 minutes. You can end it sooner (no action).

- **While Large:** [Advantage](rule:advantage) on Strength checks, and +10 feet of Speed.
- **Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [{ id: 'goliath/large-form', name: 'Large Form', kind: 'counter', max: 1, refresh: 'long' }],
      actions: [
        {
          id: 'goliath/large-form',
          name: 'Large Form',
          actionType: 'bonus',
          summary: 'Large for 10 minutes: Advantage on Strength checks, +10 feet of Speed.',
          costs: [{ kind: 'resource', resourceId: 'goliath/large-form', amount: 1 }],
          activeEffect: {
            effects: [
              { op: 'advantage', target: 'check.str' },
              { op: 'add', target: 'speed', value: 10 },
              { op: 'multiply', target: 'carry.capacity', value: 2 },
            ],
            endsOn: 'short',
          },
        },
      ],
    },
    {
      id: 'goliath/powerful-build',
      level: 1,
      name: 'Powerful Build',
      text: `- [Advantage](rule:advantage) on ability checks to stop being [Grappled](rule:grappled).
- Your [carrying capacity](rule:carrying-capacity) is that of a creature one size larger.`,
      effects: [
        { op: 'advantage', target: 'skill.athletics', circumstance: 'to end being Grappled' },
        { op: 'advantage', target: 'skill.acrobatics', circumstance: 'to end being Grappled' },
        { op: 'multiply', target: 'carry.capacity', value: 2 },
      ],
    },
  ],
};
