import { existsSync } from 'node:fs';

import { groupBy, pickBy } from 'lodash';
import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { computeLayout } from '@/scripts/illustrations/layout';
import { createRandom } from '@/scripts/illustrations/random';
import { SPELL_SPECS } from '@/scripts/illustrations/specs/spells';
import { HEIGHT, WIDTH } from '@/scripts/illustrations/stage';

const spellIds = officialContent.spells.map((spell) => spell.id);

describe('spell illustrations', () => {
  it('has a spec for exactly the official spells', () => {
    expect(Object.keys(SPELL_SPECS).sort()).toEqual([...spellIds].sort());
  });

  it('has a file for every official spell', () => {
    expect(spellIds.filter((id) => !existsSync(`assets/illustrations/spells/${id}.webp`))).toEqual([]);
  });

  it('uses each main motif for one spell only', () => {
    const idsByMotif = groupBy(Object.keys(SPELL_SPECS), (id) => SPELL_SPECS[id].motif);

    expect(pickBy(idsByMotif, (ids) => ids.length > 1)).toEqual({});
  });

  it('gives alphabetical neighbors in a level different palettes', () => {
    const spellsByLevel = Object.values(groupBy(officialContent.spells, (spell) => spell.level));

    const repeatedIds = spellsByLevel.flatMap((spells) => {
      const ids = spells.map((spell) => spell.id).sort();
      return ids.slice(1).filter((id, index) => SPELL_SPECS[id].palette === SPELL_SPECS[ids[index]].palette);
    });

    expect(repeatedIds).toEqual([]);
  });

  it('keeps every focus inside the centered square crop', () => {
    const croppedIds = Object.keys(SPELL_SPECS).filter((id) => {
      const { focus } = computeLayout(SPELL_SPECS[id], createRandom(id));
      return Math.abs(focus.x - WIDTH / 2) > HEIGHT / 2;
    });

    expect(croppedIds).toEqual([]);
  });
});
