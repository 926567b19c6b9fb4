import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createSampleCharacter, type SampleCharacterOptions } from '@/dev/sample-characters';
import type { StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import { openStore } from '@/store';
import { selectCharacters } from '@/store/characters';
import { openCharacterTab } from '@/tests/app/sheet/support';
import { flushUpdates, pressControl } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

export function createHero(options: Omit<SampleCharacterOptions, 'id' | 'name'>, changes: Partial<Character> = {}) {
  return { ...createSampleCharacter({ id: 'hero', name: 'Hero', ...options }), ...changes };
}

export function clearChoice(character: Character, choiceId: string) {
  return { ...character, selections: { ...character.selections, [choiceId]: [] } };
}

export async function openBuilder(data: StoredData = {}) {
  const services = await openCharacterTab(data);
  await pressControl('New character');
  return services;
}

/** Answers the first three steps, and ends on the ability scores. */
export async function chooseOrigin(className: string, speciesName: string, backgroundName: string) {
  await pressControl(className, 'radio');
  await pressControl('Next: species');
  await pressControl(speciesName, 'radio');
  await pressControl('Next: background');
  await pressControl(backgroundName, 'radio');
  await pressControl('Next: scores');
}

/** The characters that the next launch would load. */
export async function loadCharacters(services: Services) {
  await flushUpdates();
  return selectCharacters((await openStore(services)).getState());
}

export function expectChange(label: string, before: string, after: string) {
  expect(screen.getByLabelText(`${label}: from ${before} to ${after}`)).toBeOnTheScreen();
}

/** Sends what iOS sends for a swipe back on the top screen, which differs if that screen prevents its removal. */
export async function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!;
  const handleSwipe = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  await act(async () => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
}
