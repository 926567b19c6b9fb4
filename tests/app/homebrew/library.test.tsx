import { screen } from '@testing-library/react-native';

import { createManySampleSpells, createSampleHomebrew } from '@/dev/sample-homebrew';
import { openHomebrew } from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { enterText, findControl, listControlNames, pressControl } from '@/tests/support/render-app';

const homebrew = createSampleHomebrew();

function listRowNames() {
  return listControlNames().filter((name) =>
    /, (Level \d \w+|\w+ (Cantrip|subclass|feat)|Background|Species)$/.test(name),
  );
}

async function openSpellWithText(text: string) {
  const [record] = homebrew.filter((sample) => sample.kind === 'spell');
  await openHomebrew({ homebrew: [{ ...record, entry: { ...record.entry, text, higherLevels: undefined } }] });
  await pressControl(/^Ember Psalm,/);
}

test('the free tier is shown the offer and led to the Paywall', async () => {
  await openHomebrew({ isPaid: false });
  expect(screen.getByText('Bring your own magic')).toBeOnTheScreen();

  await pressControl('Unlock Homebrew');

  expect(await findControl(/^Restore/)).toBeOnTheScreen();
});

test('after a lapse an entry can be read, and Edit leads to the Paywall', async () => {
  await openHomebrew({ isPaid: false, homebrew });
  await pressControl(/^Banner Duelist,/);
  expect(screen.getByText('4 dice · d8, then d10 at level 10 · back on a Short Rest')).toBeOnTheScreen();

  await pressControl('Edit, needs a subscription');

  expect(await findControl(/^Restore/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('after a lapse an entry can still be shared', async () => {
  const { files } = await openHomebrew({ isPaid: false, homebrew });

  await pressControls(/^Ember Psalm,/, 'Share Ember Psalm');

  expect(files.sharedFiles).toMatchObject([{ json: expect.stringContaining('"Ember Psalm"') }]);
});

test('the list narrows to one kind', async () => {
  await openHomebrew({ homebrew });

  await pressControl('Feats · 2');

  expect(listRowNames()).toEqual(['Deepwell Eyes, Origin feat', 'Ironroot Vigor, Origin feat']);
});

test('search finds a subclass by the text of a feature', async () => {
  await openHomebrew({ homebrew });

  await enterText('Search homebrew', 'flourish');

  expect(listRowNames()).toEqual(['Banner Duelist, Fighter subclass']);
});

test('with 2,000 spells only a screenful of rows is rendered, and search reaches the rest', async () => {
  await openHomebrew({ homebrew: createManySampleSpells(2000) });
  expect(listRowNames().length).toBeLessThan(40);

  await enterText('Search homebrew', 'verse 1999');

  expect(listRowNames()).toEqual(['Cinder Verse 1999, Level 8 Necromancy']);
});

test('HTML in homebrew text is shown as text', async () => {
  const text = '<b>Loud</b> <img src="x" onerror="alert(1)"> <script>alert(1)</script>';

  await openSpellWithText(text);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('emphasis nested too deeply to render is shown as text', async () => {
  const text = `${'*'.repeat(4000)}Loud${'*'.repeat(4000)}`;

  await openSpellWithText(text);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a remote image in homebrew text is not loaded', async () => {
  await openSpellWithText('![a map](https://example.test/map.png)');

  expect(screen.getByText(/a map/)).toBeOnTheScreen();
  expect(screen.UNSAFE_root.findAll(({ props }) => String(props.source?.uri).includes('example.test'))).toEqual([]);
});

test("only links to the app's own entries are live", async () => {
  await openSpellWithText('[web](https://example.test) [call](tel:123) https://example.test [Prone](rule:prone)');

  expect(listControlNames('link')).toEqual(['Prone']);
});
