import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/play/combat/action-row';
import { AttackRow } from '@/components/play/combat/attack-row';
import { CastableRow } from '@/components/play/combat/castable-row';
import { StandardActions } from '@/components/play/combat/standard-actions';
import { CollapsibleGroup } from '@/components/play/parts/collapsible-group';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Staggered } from '@/components/ui/staggered';
import { ACTION_TYPE_NAMES } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { filterTurnOptions, isCombatAction, type TurnFilter } from '@/rules';
import type { CastableSpell, Sheet } from '@/types/sheet';
import { formatLevelHeading } from '@/utils/spell-format';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'action', label: 'Action' },
  { value: 'bonus', label: 'Bonus' },
  { value: 'reaction', label: 'Reaction' },
] as const;

const ATTACK_TITLES: Record<TurnFilter, string> = {
  all: 'Attacks',
  action: 'Attacks',
  bonus: 'Extra Light attack',
  reaction: 'Opportunity Attack',
};

function renderSpellGroups(sheet: Sheet, spells: CastableSpell[]): ReactElement[] {
  const spellsByLevel = groupBy(
    sortBy(spells, ({ spell }) => spell.name),
    ({ spell }) => spell.level,
  );
  return Object.entries(spellsByLevel).map(([level, castables]) => (
    <CollapsibleGroup key={level} title={formatLevelHeading(Number(level))}>
      {castables.map((castable) => (
        <CastableRow key={castable.id} sheet={sheet} castable={castable} />
      ))}
    </CollapsibleGroup>
  ));
}

function PrepareNotices({ sheet }: { sheet: Sheet }): ReactElement[] {
  const navigation = useAppNavigation();
  const { characterId, openItems } = sheet;
  return openItems.flatMap((item) =>
    item.kind === 'preparedSpells' ? (
      <Notice
        key={item.id}
        icon="book-open-variant"
        title={item.title}
        message={item.detail}
        onPress={() => navigation.navigate('PrepareSpells', { characterId, classId: item.classId })}
      />
    ) : (
      []
    ),
  );
}

interface TurnOptionsProps {
  sheet: Sheet;
  filter: TurnFilter;
  onFilterChange: (filter: TurnFilter) => void;
}

/** Attacks, features and spells, under the filter that answers "what can I do with my Bonus Action?". */
export function TurnOptions({ sheet, filter, onFilterChange }: TurnOptionsProps): ReactElement {
  const { attacks, actions, spells } = filterTurnOptions(sheet, filter);
  const [riders, otherActions] = partition(actions, ({ definition }) => definition.isRider);
  const [combatActions, supportActions] = partition(otherActions, ({ definition }) => isCombatAction(definition));
  const attacksComeFirst = filter === 'all' || filter === 'action';
  const isEmpty = attacks.length + actions.length + spells.length === 0;

  const renderActions = (title: string, entries: Sheet['actions']): ReactElement | false =>
    entries.length > 0 && (
      <CollapsibleGroup title={title}>
        {entries.map((action) => (
          <ActionRow key={action.definition.id} sheet={sheet} action={action} />
        ))}
      </CollapsibleGroup>
    );

  return (
    <Staggered>
      <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={onFilterChange} />
      {isEmpty && filter !== 'all' && (
        <AppText color="secondaryText" isCentered>
          None of your features or spells uses a {ACTION_TYPE_NAMES[filter]}.
        </AppText>
      )}
      {attacks.length > 0 && (
        <CollapsibleGroup title={ATTACK_TITLES[filter]}>
          {attacks.map((attack) => (
            <AttackRow key={attack.id} sheet={sheet} attack={attack} isExtraAttack={filter === 'bonus'} />
          ))}
        </CollapsibleGroup>
      )}
      {attacksComeFirst && renderActions('On a hit', riders)}
      {renderActions('Features', combatActions)}
      {!attacksComeFirst && renderActions('On a hit', riders)}
      {renderSpellGroups(sheet, spells)}
      {filter === 'all' && <PrepareNotices sheet={sheet} />}
      {renderActions('More features', supportActions)}
      <StandardActions filter={filter} />
    </Staggered>
  );
}
