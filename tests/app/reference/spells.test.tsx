import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import * as spellBadges from '@/components/spells/spell-badges';
import { createFakeSystemSearch } from '@/dev/fakes/system-search';
import {
  enterText,
  listControlNames,
  openTab,
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  waitForTabTransition,
} from '@/tests/support/render-app';

const SEARCH_LABEL = 'Search spells and rules text';
const TABLET = { width: 1180, height: 820 };

async function openSpell(name: string) {
  await enterText(SEARCH_LABEL, name);
  await pressControl(new RegExp(`^${name},`));
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

afterEach(() => jest.restoreAllMocks());

test('Clear Filters brings the spells back after a search without a match', async () => {
  await renderApp();
  await pressControl('Ritual');
  await enterText(SEARCH_LABEL, 'qqqq');

  await pressControl('Clear Filters');

  expect(screen.getByText('Acid Splash')).toBeOnTheScreen();
});

test('a mistyped name offers the spell that was meant', async () => {
  await renderApp();
  await enterText(SEARCH_LABEL, 'magic missle');

  await pressControl('Did you mean Magic Missile?');

  expect(listControlNames()).toContain('Magic Missile, Level 1 Evocation');
});

test('a favorite is listed under the favorites filter after a restart', async () => {
  const services = await renderApp();
  await openSpell('Fireball');
  await pressControl('Add Fireball to favorites');

  await restartApp(services);
  await pressControl('Show favorites');

  expect(listControlNames().filter((name) => name.includes('Evocation'))).toEqual([
    'Fireball, Level 3 Evocation, Favorite',
  ]);
});

test('toggling a favorite re-renders one card', async () => {
  resizeWindow(TABLET);
  await renderApp();
  const renderBadges = jest.spyOn(spellBadges, 'SpellBadges');

  await pressControl('Add Acid Splash to favorites');

  expect(renderBadges.mock.calls.map(([{ spell }]) => spell.name)).toEqual(['Acid Splash']);
});

test('a costly material that the spell consumes is marked', async () => {
  await renderApp();

  await openSpell('Revivify');

  expect(screen.getAllByText(/^(Costly|Consumed)$/)).toHaveLength(2);
});

test('Share sends the spell as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp();
  await openSpell('Fireball');

  await pressControl('Share Fireball');

  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Fireball\nLevel 3 Evocation[^]*8d6/) });
});

test('going back from a linked rule retraces the links followed', async () => {
  await renderApp();
  await openSpell('Fireball');
  await pressControl('Sphere', 'link');
  await pressControl(/area of effect/i, 'link');

  await pressControl('Previous rule');

  expect(getHeading('Sphere')).toBeOnTheScreen();
});

test('a spell named in the text opens that spell', async () => {
  await renderApp();
  await openSpell('Shield');

  await pressControl('Magic Missile', 'link');

  expect(getHeading('Magic Missile')).toBeOnTheScreen();
});

test('until a spell is picked, the one beside the list is the first result', async () => {
  resizeWindow(TABLET);
  await renderApp();

  await enterText(SEARCH_LABEL, 'bless');

  expect(getHeading('Bless')).toBeOnTheScreen();
});

test('the spell beside the list stays on screen when the window narrows', async () => {
  resizeWindow(TABLET);
  await renderApp();
  await openSpell('Fireball');

  resizeWindow({ width: 507, height: 820 });

  expect(getHeading('Fireball')).toBeOnTheScreen();
});

describe('a system search result', () => {
  test('opens its spell from a cold start', async () => {
    await renderApp({}, { systemSearch: createFakeSystemSearch('castquill://spells/bless') });

    expect(getHeading('Bless')).toBeOnTheScreen();
  });

  test('has the spell list behind it after a cold start', async () => {
    await renderApp({}, { systemSearch: createFakeSystemSearch('castquill://spells/bless') });

    await pressControl('Back');

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });

  test('opens its spell while another tab is showing', async () => {
    const { systemSearch } = await renderApp();
    await openTab('Glossary');

    await act(async () => systemSearch.openUrl('castquill://spells/bless'));
    await waitForTabTransition();

    expect(getHeading('Bless')).toBeOnTheScreen();
  });

  test('says so when the spell does not exist', async () => {
    await renderApp({}, { systemSearch: createFakeSystemSearch('castquill://spells/unknown') });

    expect(getHeading('Spell not found')).toBeOnTheScreen();
  });
});
