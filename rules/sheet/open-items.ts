import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Build, BuildChoice } from '@/rules/progression/build';
import { describeOption } from '@/rules/progression/option-description';
import { hasAvailableOption, MISSING_CONTENT_REASON } from '@/rules/progression/selection-checks';
import type { ClassSpellcasting, OpenItem, SheetChoice } from '@/types/sheet';
import { formatCount } from '@/utils/format';

type MissingItem = Extract<OpenItem, { kind: 'missingContent' }>;

function createMissingItem(
  contentKind: MissingItem['contentKind'],
  contentId: string,
  usedBy: string,
  location: Pick<MissingItem, 'choiceId' | 'classId'> = {},
): MissingItem {
  return {
    id: `missing/${location.choiceId ?? location.classId ?? contentKind}/${contentId}`,
    kind: 'missingContent',
    title: `Missing content: ${contentKind}`,
    detail: `The ${contentKind} ${usedBy} is no longer in your library.`,
    contentKind,
    contentId,
    ...location,
  };
}

function listMissingReferences({ character, index, spellGrants }: Build): MissingItem[] {
  const { speciesId, backgroundId, levels, items } = character;
  const background = index.backgrounds.get(backgroundId);
  const missing: MissingItem[] = [];
  const report = (kind: MissingItem['contentKind'], id: string, usedBy = 'that this character uses'): void => {
    missing.push(createMissingItem(kind, id, usedBy));
  };

  if (speciesId && !index.species.has(speciesId)) report('species', speciesId);
  if (backgroundId && !background) report('background', backgroundId);
  if (background?.featId && !index.feats.has(background.featId))
    report('feat', background.featId, `from ${background.name}`);
  for (const { classId } of levels) if (classId && !index.classes.has(classId)) report('class', classId);
  for (const { itemId } of items) if (itemId && !index.items.has(itemId)) report('item', itemId, 'in your equipment');
  for (const { definition, source } of spellGrants) {
    if (!index.spells.has(definition.spellId)) report('spell', definition.spellId, `from ${source.name}`);
  }
  return missing;
}

/** A choice with no available option left is not open, since nothing could complete it. */
function listChoiceItems(build: Build, choice: BuildChoice): OpenItem[] {
  const { id, definition, sourceLabel, classId, count, selectedIds, rejections } = choice;
  if (selectedIds.length >= count) return [];

  const { kind } = definition;
  const missing = rejections.filter(({ reason }) => reason === MISSING_CONTENT_REASON);
  if (missing.length > 0 && (kind === 'feat' || kind === 'subclass' || kind === 'spell')) {
    return missing.map(({ optionId }) =>
      createMissingItem(kind, optionId, `chosen for ${sourceLabel}`, { choiceId: id, classId }),
    );
  }
  if (!hasAvailableOption(build, choice)) return [];

  const sentences = [`${sourceLabel}: choose ${count - selectedIds.length}${selectedIds.length > 0 ? ' more' : ''}.`];
  for (const { optionId, reason } of uniqBy(rejections, 'optionId')) {
    sentences.push(`${describeOption(definition, optionId, build.index).name} no longer counts. ${reason}`);
  }
  return [{ id, kind: 'choice', choiceId: id, title: definition.name, detail: sentences.join(' ') }];
}

function listPreparationItems({ character, index }: Build, casting: ClassSpellcasting): OpenItem[] {
  const { classId, className, preparedLimit, preparedSpellIds } = casting;
  const storedIds = [...(character.preparedSpellIds[classId] ?? []), ...(character.copiedSpellIds[classId] ?? [])];
  const items: OpenItem[] = uniq(storedIds)
    .filter((spellId) => !index.spells.has(spellId))
    .map((spellId) => createMissingItem('spell', spellId, `that you had as a ${className}`, { classId }));

  const openCount = preparedLimit - preparedSpellIds.length;
  if (openCount > 0) {
    const detail = `${className}: prepare ${formatCount(openCount, preparedSpellIds.length > 0 ? 'more spell' : 'spell')}.`;
    items.push({ id: `prepared/${classId}`, kind: 'preparedSpells', classId, title: 'Prepared spells', detail });
  }
  return items;
}

/** Returns the player's choices in the order of the levels that brought them. */
function listPlayerChoices(build: Build): BuildChoice[] {
  return sortBy(
    build.choices.filter(({ isFixed }) => !isFixed),
    'characterLevel',
  );
}

export function listSheetChoices(build: Build): SheetChoice[] {
  return listPlayerChoices(build).map(
    ({ id, definition, sourceLabel, classId, characterLevel, count, selectedIds }) => ({
      id,
      definition,
      sourceLabel,
      classId,
      characterLevel,
      count,
      selectedIds,
    }),
  );
}

export function listOpenItems(build: Build, spellcasting: ClassSpellcasting[]): OpenItem[] {
  const items = [
    ...listMissingReferences(build),
    ...listPlayerChoices(build).flatMap((choice) => listChoiceItems(build, choice)),
    ...spellcasting.flatMap((casting) => listPreparationItems(build, casting)),
  ];
  return uniqBy(items, 'id');
}
