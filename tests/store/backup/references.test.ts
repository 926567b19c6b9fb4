import { expect, test } from 'vitest';

import { remapIds } from '@/store/backup/references';

test("remapping changes a spell link but not the player's words", () => {
  const data = { notes: 'ember', text: 'An ember, as in [Ember](spell:ember).', spellIds: ['ember', 'ember-storm'] };

  expect(remapIds(data, new Map([['ember', 'copy']]))).toEqual({
    notes: 'ember',
    text: 'An ember, as in [Ember](spell:copy).',
    spellIds: ['copy', 'ember-storm'],
  });
});
