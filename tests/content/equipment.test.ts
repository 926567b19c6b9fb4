import { describe, expect, it } from 'vitest';

import { items } from '@/data/content/equipment';

const weapons = items.filter((item) => item.kind === 'weapon');

describe('equipment', () => {
  it.each([
    ['weapon', 38],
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
