import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { removeCharacter, updateCharacter } from '@/store/characters';
import { createHero, loadCharacters, swipeBack } from '@/tests/app/builder/support';
import { openCharacterTab, spyOnStore } from '@/tests/app/sheet/support';
import { findControl, pressControl } from '@/tests/support/render-app';

const CLASS_STEP_INDEX = 0;
const BACKGROUND_STEP_INDEX = 2;

async function openDraft(stepIndex: number) {
  const draft = createHero({ classLevels: { wizard: 1 } }, { draft: true, builder: { stepIndex } });
  const services = await openCharacterTab({ characters: [draft] });
  await pressControl(/^Draft:/);
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('storing an answer keeps the step', async () => {
  const services = await openDraft(CLASS_STEP_INDEX);
  await pressControl('Next: species');

  await pressControl('Elf', 'radio');

  expect(await findControl('Next: background')).toBeOnTheScreen();
  expect(await loadCharacters(services)).toMatchObject([{ speciesId: 'elf', builder: { stepIndex: 1 } }]);
});

describe('going back', () => {
  test('the edge swipe returns one step', async () => {
    await openDraft(BACKGROUND_STEP_INDEX);

    await swipeBack();

    expect(await findControl('Next: background')).toBeOnTheScreen();
  });

  test('the back button returns one step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDraft(BACKGROUND_STEP_INDEX);
    const [, handleBack] = addEventListener.mock.calls.at(-1)!;

    await act(async () => handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await findControl('Next: background')).toBeOnTheScreen();
  });

  test('the edge swipe leaves from the first step', async () => {
    await openDraft(CLASS_STEP_INDEX);

    await swipeBack();

    expect(await findControl(/^Draft:/)).toBeOnTheScreen();
  });

  test('Close leaves from a later step, and the draft keeps that step', async () => {
    const services = await openDraft(BACKGROUND_STEP_INDEX);

    await pressControl('Close');

    expect(await findControl(/^Draft:/)).toBeOnTheScreen();
    expect(await loadCharacters(services)).toMatchObject([{ builder: { stepIndex: BACKGROUND_STEP_INDEX } }]);
  });
});

describe("Pick on an option's page", () => {
  test('keeps an answer that was synced while the page was open', async () => {
    const dispatch = spyOnStore();
    const services = await openDraft(CLASS_STEP_INDEX);
    await pressControl('About Monk');
    await dispatch(updateCharacter('hero', (draft) => ({ ...draft, speciesId: 'goliath' })));

    await pressControl('Pick Monk');

    expect(await loadCharacters(services)).toMatchObject([{ speciesId: 'goliath', levels: [{ classId: 'monk' }] }]);
  });

  test('does not restore a draft that was deleted while the page was open', async () => {
    const dispatch = spyOnStore();
    const services = await openDraft(CLASS_STEP_INDEX);
    await pressControl('About Monk');
    await dispatch(removeCharacter('hero'));

    await pressControl('Pick Monk');

    expect(await loadCharacters(services)).toEqual([]);
  });
});
