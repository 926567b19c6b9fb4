import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { RADIUS } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CharacterView } from '@/store/sheet/selectors';
import type { ContentSource } from '@/types/game';
import type { OptionKind } from '@/types/routes/builder';

interface BuildOption {
  id: string;
  name: string;
  source: ContentSource;
}

/** The classes, subclasses, species and background, each opening its level-by-level page. */
export function BuildSection({ view: { character, sheet, isReadOnly } }: { view: CharacterView }): ReactElement {
  const navigation = useAppNavigation();
  const index = useContentIndex();

  function renderOption(
    kind: OptionKind,
    option: BuildOption | undefined,
    detail?: string,
    emblemId?: string,
  ): ReactElement | null {
    if (!option) return null;
    return (
      <ListRow
        key={`${kind}/${option.id}`}
        title={option.name}
        subtitle={joinFacts([capitalize(kind), detail])}
        leading={<Emblem id={emblemId ?? option.id} style={styles.emblem} />}
        trailing={option.source === 'homebrew' && <Tag label="Homebrew" />}
        hasChevron
        onPress={() => navigation.navigate('OptionDetail', { kind, optionId: option.id })}
      />
    );
  }

  return (
    <Section title="Build">
      <RowGroup>
        {sheet.classes.flatMap(({ classId, level, subclassId = '' }) => {
          const classDef = index.classes.get(classId);
          return [
            renderOption('class', classDef, `Level ${level} · d${classDef?.hitDie} Hit Die`),
            renderOption('subclass', index.subclasses.get(subclassId), classDef?.name, classId),
          ];
        })}
        {renderOption('species', sheet.species, capitalize(sheet.size))}
        {renderOption('background', sheet.background)}
        {!isReadOnly && (
          <ListRow
            icon="tune-variant"
            color="goldText"
            title="Change earlier choices"
            hasChevron
            onPress={() => navigation.navigate('EditBuild', { characterId: character.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 40, height: 40, borderRadius: RADIUS.control },
});
