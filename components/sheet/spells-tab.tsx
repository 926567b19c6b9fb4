import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { ColumnPair } from '@/components/sheet/column-pair';
import { SpellcastingSection } from '@/components/sheet/spellcasting-section';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { SpellListItem } from '@/components/spells/spell-list-item';
import { Deferred } from '@/components/ui/deferred';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CharacterView } from '@/store/sheet/selectors';
import type { CastableSpell } from '@/types/sheet';
import { formatLevelHeading } from '@/utils/spell-format';

const STATUS_LABELS: Record<CastableSpell['status'], string | undefined> = {
  cantrip: undefined,
  prepared: 'Prepared',
  alwaysPrepared: 'Always prepared',
  spellbook: 'Ritual from the spellbook',
};

/** The choices that pick cantrips and other known spells, each opening on its own. */
function SpellChoiceSection({ view: { character, sheet, isReadOnly } }: { view: CharacterView }): ReactElement | null {
  const navigation = useAppNavigation();
  const choices = sheet.choices.filter(({ definition }) => definition.kind === 'spell');
  if (isReadOnly || choices.length === 0) return null;
  return (
    <Section title="Change known spells">
      <RowGroup>
        {choices.map(({ id, definition, sourceLabel, selectedIds, count }) => (
          <ListRow
            key={id}
            title={definition.name}
            subtitle={`${sourceLabel} · ${selectedIds.length} of ${count} chosen`}
            hasChevron
            onPress={() => navigation.navigate('Choices', { characterId: character.id, choiceId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SpellsTab({ view, width, onOpenValue }: SheetTabProps): ReactElement {
  const navigation = useAppNavigation();
  const spellsByLevel = Object.values(groupBy(view.sheet.spells, ({ spell }) => spell.level));
  const levelSections = spellsByLevel.map((castables) => (
    <Section key={castables[0].spell.level} title={formatLevelHeading(castables[0].spell.level)}>
      {castables.map(({ id, spell, status, sourceLabel }) => (
        <SpellListItem
          key={id}
          spell={spell}
          subtitle={joinFacts([STATUS_LABELS[status], sourceLabel])}
          onPress={(spellId) => navigation.navigate('SpellDetail', { spellId })}
        />
      ))}
    </Section>
  ));
  const emptyNotice = (
    <Notice
      icon="book-open-blank-variant-outline"
      tone="neutral"
      title="No spells yet"
      message="Choose cantrips and prepare spells, and they appear here and in Play."
    />
  );

  return (
    <ColumnPair
      width={width}
      first={
        <>
          <SpellcastingSection view={view} onOpenValue={onOpenValue} />
          {levelSections[0] ?? emptyNotice}
        </>
      }
      second={
        <Deferred>
          {levelSections.slice(1)}
          <SpellChoiceSection view={view} />
        </Deferred>
      }
    />
  );
}
