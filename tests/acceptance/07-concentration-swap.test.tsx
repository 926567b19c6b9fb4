import { CLERIC, openPlay, pressControls } from '@/tests/app/play/support';
import { listControlNames } from '@/tests/support/render-app';

test('a confirmed second concentration spell replaces the first and spends one slot', async () => {
  await openPlay(CLERIC, { concentratingOn: 'bless' });

  await pressControls('Cast Shield of Faith', /^Level 1 slot,/, 'End and cast');

  const names = listControlNames();
  expect(names.filter((name) => name.startsWith('Concentrating'))).toEqual(['Concentrating on Shield of Faith']);
  expect(names).toContain('Spend Level 1 slot, 3 of 4 left');
});
