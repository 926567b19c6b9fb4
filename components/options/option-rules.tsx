import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { CreateHomebrewButton } from '@/components/homebrew/homebrew-entry-button';
import { RulesText } from '@/components/markdown/rules-text';
import { FeatureRow } from '@/components/options/feature-row';
import { FeaturesByLevel } from '@/components/options/features-by-level';
import {
  listClassColumnGroups,
  listSubclassColumnGroups,
  listTraitColumnGroups,
} from '@/components/options/level-columns';
import { LevelTable } from '@/components/options/level-table';
import type { TaggedOption } from '@/components/options/option-entries';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Background, ClassDef } from '@/types/character-option';

function ClassRules({ classDef }: { classDef: ClassDef }): ReactElement {
  const navigation = useAppNavigation();
  const index = useContentIndex();
  const subclasses = [...index.subclasses.values()].filter(({ classId }) => classId === classDef.id);
  return (
    <>
      <LevelTable groups={listClassColumnGroups(classDef, index)} />
      <FeaturesByLevel features={classDef.features} />
      <Section title="Subclasses">
        <RowGroup>
          {subclasses.map(({ id, name, summary, source }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={summary}
              trailing={source === 'homebrew' && <Tag label="Homebrew" />}
              hasChevron
              onPress={() => navigation.push('OptionDetail', { kind: 'subclass', optionId: id })}
            />
          ))}
        </RowGroup>
        <CreateHomebrewButton kind="subclass" classId={classDef.id} />
      </Section>
    </>
  );
}

function BackgroundRules({ background }: { background: Background }): ReactElement {
  const feat = useContentIndex().feats.get(background.featId);
  const fixedNames = Object.values(background.featSelections ?? {}).flatMap((ids) => ids.map(upperFirst));
  return (
    <>
      {background.text ? <RulesText markdown={background.text} /> : null}
      {feat && (
        <Section title="Origin feat">
          <RowGroup>
            <FeatureRow feature={feat} subtitle={fixedNames.join(', ')} isInitiallyExpanded />
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** The level table and the features of an option, or its rules text. */
export function OptionRules({ option: { kind, entry } }: { option: TaggedOption }): ReactElement {
  const index = useContentIndex();
  switch (kind) {
    case 'class':
      return <ClassRules classDef={entry} />;
    case 'background':
      return <BackgroundRules background={entry} />;
    case 'subclass':
      return (
        <>
          <LevelTable groups={listSubclassColumnGroups(entry, index)} />
          <FeaturesByLevel features={entry.features} expandsFirstLevel />
        </>
      );
    case 'species':
      return (
        <>
          <LevelTable groups={listTraitColumnGroups(entry.traits)} />
          <FeaturesByLevel features={entry.traits} expandsFirstLevel />
        </>
      );
    case 'feat':
    case 'invocation':
      return <RulesText markdown={entry.text} />;
  }
}
