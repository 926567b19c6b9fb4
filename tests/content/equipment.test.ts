import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { items } from '@/data/content/equipment';
import { addStartingEquipment, deriveSheet } from '@/rules';
import { buildCharacter } from '@/tests/support/build-character';

const weapons = items.filter((item) => item.kind === 'weapon');

describe('equipment', () => {
  it("has the SRD's 38 weapons and the two staff focuses", () => {
    expect(weapons).toHaveLength(38 + 2);
  });

  it.each([
    ['armor', 13],
    ['tool', 37],
  ])('matches the SRD count for the kind %s (%i)', (kind, expectedCount) => {
    expect(items.filter((item) => item.kind === kind)).toHaveLength(expectedCount);
  });

  it('gives a range to exactly the Ammunition and Thrown weapons', () => {
    const expectedWeapons = weapons.filter(
      ({ properties }) => properties.includes('ammunition') || properties.includes('thrown'),
    );
    expect(weapons.filter((weapon) => weapon.range)).toEqual(expectedWeapons);
  });

  it('gives two-handed damage to exactly the Versatile weapons', () => {
    const expectedWeapons = weapons.filter(({ properties }) => properties.includes('versatile'));
    expect(weapons.filter((weapon) => weapon.versatileDamage)).toEqual(expectedWeapons);
  });
});

describe('starting equipment', () => {
  it.each([
    ['wizard', 'arcane-focus-staff'],
    ['druid', 'druidic-focus-staff'],
  ])('gives a %s a Quarterstaff attack with %s', (classId, itemId) => {
    const character = addStartingEquipment(buildCharacter({ classLevels: { [classId]: 1 } }), officialContent);
    const staffAttack = deriveSheet(character, officialContent).attacks.find(({ weapon }) => weapon?.id === itemId);
    expect(staffAttack?.damage.dice).toEqual({ count: 1, size: 6 });
  });

  it('gives a Soldier the Gaming Set of their tool proficiency', () => {
    const soldier = buildCharacter({
      classLevels: { fighter: 1 },
      backgroundId: 'soldier',
      selections: { 'background/tool': ['tool.dragonchess'] },
    });
    expect(addStartingEquipment(soldier, officialContent).items.map(({ itemId }) => itemId)).toContain('dragonchess');
  });
});
