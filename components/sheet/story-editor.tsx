import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { STORY_FIELDS } from '@/components/sheet/story-fields';
import { AppButton } from '@/components/ui/app-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { MAX_COLUMN_WIDTH, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePalette } from '@/hooks/use-palette';
import { useAppDispatch } from '@/hooks/use-store';
import { saveCharacterText } from '@/store/sheet/character-edits';
import type { Character } from '@/types/character';
import type { StoryField } from '@/types/routes/sheet';

/** At 3 bytes a character, both texts together take under half of a record's 256 KB. */
const MAX_TEXT_LENGTH = 20_000;
const LENGTH_WARNING_MARGIN = 500;

interface StoryEditorProps {
  character: Character;
  field: StoryField;
}

/** A full page for the biography or the notes. Each keystroke is saved. */
export function StoryEditor({ character, field }: StoryEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { title, prompt } = STORY_FIELDS[field];
  const text = character[field];
  const remainingLength = Math.max(0, MAX_TEXT_LENGTH - text.length);
  const subtitle =
    remainingLength < LENGTH_WARNING_MARGIN ? `Characters left: ${remainingLength}` : 'Saved as you type';

  const header = (
    <ScreenHeader title={title} subtitle={subtitle}>
      <AppButton label="Done" variant="text" isCompact onPress={() => navigation.goBack()} />
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <TextInput
        aria-label={title}
        value={text}
        onChangeText={(nextText) => dispatch(saveCharacterText(character.id, field, nextText))}
        placeholder={prompt}
        placeholderTextColor={palette.secondaryText}
        selectionColor={palette.gold}
        multiline
        autoFocus
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: palette.text }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.rules,
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: SPACING.lg,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
