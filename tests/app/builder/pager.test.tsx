import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { PagerProps } from '@/services/pager/types';
import { createHero } from '@/tests/app/builder/support';
import { openCharacterTab } from '@/tests/app/sheet/support';
import { findControl, flushUpdates, listControlNames, pressControl } from '@/tests/support/render-app';

/** Renders every page, as the native pager does. */
function AllPagesPager({ children }: PagerProps) {
  return <View testID="pager">{children}</View>;
}

async function openDraft(stepIndex: number) {
  const draft = createHero({ classLevels: { wizard: 1 } }, { speciesId: '', draft: true, builder: { stepIndex } });
  await openCharacterTab({ characters: [draft] }, { Pager: AllPagesPager });
  await pressControl(/^Draft:/);
}

async function swipeToPage(pageIndex: number) {
  fireEvent(screen.getByTestId('pager'), 'pageChange', pageIndex);
  await flushUpdates();
}

test('only the pages beside the current one are mounted', async () => {
  await openDraft(0);

  expect(listControlNames('radio')).toEqual(expect.arrayContaining(['Wizard', 'Elf']));
  expect(listControlNames('radio')).not.toContain('Sage');
});

test('the next page follows an answer on the current one', async () => {
  await openDraft(2);

  await pressControl('Sage', 'radio');

  expect(screen.getByText('Sage increases')).toBeOnTheScreen();
});

test('the summary leads back to a step that a swipe passed', async () => {
  await openDraft(3);
  await swipeToPage(4);

  await pressControl('Go to species');

  expect(await findControl('Next: background')).toBeDisabled();
});
