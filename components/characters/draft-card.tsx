import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { RosterCard, type RosterEntryProps } from '@/components/characters/roster-card';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { ContentIndex } from '@/rules';
import type { Character } from '@/types/character';

function describeDraft({ levels, speciesId, backgroundId }: Character, index: ContentIndex): string {
  const facts = joinFacts([
    index.classes.get(levels[0]?.classId)?.name,
    index.species.get(speciesId)?.name,
    index.backgrounds.get(backgroundId)?.name,
  ]);
  return facts || 'Nothing chosen yet';
}

export function DraftCard(props: RosterEntryProps): ReactElement {
  const { character, onDelete } = props;
  const index = useContentIndex();
  const title = character.name.trim() || 'Unnamed hero';
  const subtitle = describeDraft(character, index);

  return (
    <RosterCard
      {...props}
      title={title}
      subtitle={subtitle}
      label={`Draft: ${title}, ${subtitle}`}
      accessory={
        <IconAction
          icon="trash-can-outline"
          label="Delete draft"
          color="secondaryText"
          onPress={() => onDelete(character)}
        />
      }
    >
      <Row isWrapping>
        <Tag label="Draft" tone="info" />
        <AppText variant="caption" color="goldText" maxFontSizeMultiplier={1.5}>
          Continue
        </AppText>
      </Row>
    </RosterCard>
  );
}
