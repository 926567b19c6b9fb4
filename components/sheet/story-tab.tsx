import type { ReactElement } from 'react';

import { ColumnPair } from '@/components/sheet/column-pair';
import { STORY_FIELDS } from '@/components/sheet/story-fields';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { StoryField } from '@/types/routes/sheet';

export function StoryTab({ view: { character, isReadOnly }, width }: SheetTabProps): ReactElement {
  const navigation = useAppNavigation();

  function renderField(field: StoryField): ReactElement {
    const { title, prompt } = STORY_FIELDS[field];
    const text = character[field].trim();
    const openEditor = (): void => navigation.navigate('EditStory', { characterId: character.id, field });
    const editAction = (
      <IconAction icon="pencil-outline" label={`Edit ${field}`} color="goldText" onPress={openEditor} />
    );
    return (
      <Section title={title} trailing={!isReadOnly && editAction}>
        {text === '' && !isReadOnly ? (
          <Card isFlush>
            <ListRow icon="feather" title={`Write your ${field}`} subtitle={prompt} hasChevron onPress={openEditor} />
          </Card>
        ) : (
          <Card>
            <AppText variant="rules" color={text ? 'text' : 'secondaryText'} selectable>
              {text || 'Nothing written.'}
            </AppText>
          </Card>
        )}
      </Section>
    );
  }

  return <ColumnPair width={width} first={renderField('biography')} second={renderField('notes')} />;
}
