import { createDarkvisionTrait } from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';

export const orc: Species = {
  id: 'orc',
  name: 'Orc',
  source: 'official',
  summary: 'Quick to close the distance and hard to bring down.',
  speed: 30,
  size: ['medium'],
  darkvision: 120,
  traits: [
    {
      id: 'orc/adrenaline-rush',
      level: 1,
      name: 'Adrenaline Rush',
      text: `[Dash](rule:dash) as a [Bonus Action](rule:bonus-action), and gain your Proficiency Bonus in [Temporary Hit Points](rule:temporary-hit-points).

**Uses:** as many as your Proficiency Bonus, all restored by a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest).`,
      resources: [
        {
          id: 'orc/adrenaline-rush',
          name: 'Adrenaline Rush',
          kind: 'counter',
          max: { from: 'proficiency' },
          refresh: 'short',
        },
      ],
      actions: [
        {
          id: 'orc/adrenaline-rush',
          name: 'Adrenaline Rush',
          actionType: 'bonus',
          summary: 'Dash and gain Temporary Hit Points.',
          costs: [{ kind: 'resource', resourceId: 'orc/adrenaline-rush', amount: 1 }],
          rolls: [{ kind: 'temporaryHp', bonus: { from: 'proficiency' }, isSelf: true }],
        },
      ],
    },
    createDarkvisionTrait('orc', 120),
    {
      id: 'orc/relentless-endurance',
      level: 1,
      name: 'Relentless Endurance',
      text: "Once per [Long Rest](rule:long-rest), you may stay at 1 [Hit Point](rule:hit-points) when you would drop to 0. It can't save you from being killed outright.",
      resources: [
        { id: 'orc/relentless-endurance', name: 'Relentless Endurance', kind: 'counter', max: 1, refresh: 'long' },
      ],
      actions: [
        {
          id: 'orc/relentless-endurance',
          name: 'Relentless Endurance',
          actionType: 'free',
          summary: 'On dropping to 0 Hit Points, stay at 1 instead.',
          costs: [{ kind: 'resource', resourceId: 'orc/relentless-endurance', amount: 1 }],
          rolls: [{ kind: 'healing', bonus: 1, isSelf: true }],
        },
      ],
    },
  ],
};
