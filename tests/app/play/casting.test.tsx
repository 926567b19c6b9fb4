import { act, fireEvent, screen } from '@testing-library/react-native';

import { GUARD_DURATION_MS } from '@/components/play/double-tap-guard';
import { CLERIC, openPlay, pressControls, takeDamage } from '@/tests/app/play/support';
import { findControl, flushUpdates, listControlNames, pressControl } from '@/tests/support/render-app';

test('a cantrip takes one tap', async () => {
  await openPlay(CLERIC);
  await pressControl('Cast Sacred Flame');
  expect(listControlNames()).toContain('Undo: Cast Sacred Flame');
});

test('a spell at its lowest slot takes two taps', async () => {
  await openPlay(CLERIC);
  await pressControls('Cast Bless', /^Level 1 slot,/);
  expect(listControlNames()).toContain('Spend Level 1 slot, 3 of 4 left');
});

test('each option shows what remains and its dice, or why it is disabled', async () => {
  await openPlay(CLERIC, { slotsUsed: [0, 4, 0, 0, 0, 0, 0, 0, 0, 0] });
  await pressControl('Cast Cure Wounds');
  expect(await findControl('Level 1 slot, 0 of 4 left, No slots left')).toBeDisabled();
  expect(await findControl('Level 2 slot, 2 of 2 left, heals 4d8 + 3')).toBeEnabled();
});

test('a double tap spends one slot', async () => {
  await openPlay(CLERIC, {}, { getTime: () => Date.parse('2026-06-01') });
  await pressControl('Cast Cure Wounds');
  const option = await findControl(/^Level 1 slot,/);
  act(() => {
    fireEvent.press(option);
    fireEvent.press(option);
  });
  await flushUpdates();
  expect(listControlNames()).toContain('Spend Level 1 slot, 3 of 4 left');
});

test('the screen under the Cast sheet takes no touch for a moment after it closes', async () => {
  const clock = { time: Date.parse('2026-06-01') };
  await openPlay(CLERIC, {}, { getTime: () => clock.time });
  const isCapturing = () => screen.getByTestId('double-tap-guard').props.onStartShouldSetResponderCapture();
  await pressControls('Cast Cure Wounds', /^Level 1 slot,/);
  expect(isCapturing()).toBe(true);
  clock.time += GUARD_DURATION_MS;
  expect(isCapturing()).toBe(false);
});

test('cancelling a second concentration spell spends nothing', async () => {
  await openPlay(CLERIC, { concentratingOn: 'bless' });
  await pressControls('Cast Shield of Faith', /^Level 1 slot,/, 'Cancel', 'Close');
  expect(listControlNames()).toEqual(
    expect.arrayContaining(['Concentrating on Bless', 'Spend Level 1 slot, 4 of 4 left']),
  );
});

test('Cast says why armor without training stops it', async () => {
  await openPlay({ ...CLERIC, equippedItemIds: ['chain-mail'] });
  await pressControl('Cast Sacred Flame');
  expect(await findControl(/^Cantrip, .*No spellcasting: Chain Mail/)).toBeDisabled();
});

test('a healing roll uses the slot that was paid, and can go to the caster', async () => {
  await openPlay(CLERIC, { hp: 1 }, { getRandom: () => 0 });
  await pressControls('Cast Cure Wounds', /^Level 2 slot,/, 'Roll its dice', 'Roll Healing', 'Heal me 7');
  expect(listControlNames()).toContain('Hit Points 8 of 18');
});

test('losing the concentration save ends the spell and its bonus', async () => {
  await openPlay(CLERIC);
  await pressControls('Cast Shield of Faith', /^Level 1 slot,/);
  await findControl('Armor Class 12');
  await takeDamage(4);
  expect(screen.getByText('Keep Shield of Faith: DC 10')).toBeOnTheScreen();
  await pressControl('Lost');
  expect(listControlNames()).toContain('Armor Class 10');
});

test('the Bonus filter lists only Bonus Action spells', async () => {
  await openPlay(CLERIC);
  await pressControl('Bonus');
  expect(listControlNames().filter((name) => name.startsWith('Cast '))).toEqual(['Cast Shield of Faith']);
});
