import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { CharacterPortrait } from '@/components/characters/character-portrait';
import { AppText } from '@/components/ui/app-text';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';
import type { CharacterView } from '@/store/sheet/selectors';
import { formatClassLevels } from '@/utils/format';

/** The average width of a letter, in points, in each text variant that sets the name. */
const LETTER_WIDTHS = { display: 19, title: 14 };
/** The width that the padding, the portrait and the level take from the name. */
const RESERVED_WIDTH = 184;
/** A longer name gets the full width, above the portrait. */
const MAX_INLINE_NAME_LENGTH = 20;
const ROOMY_PANE_WIDTH = 560;

interface SheetIdentityProps {
  view: CharacterView;
  width: number;
  onEditPortrait: () => void;
}

export function SheetIdentity({
  view: { character, sheet, isReadOnly },
  width,
  onEditPortrait,
}: SheetIdentityProps): ReactElement {
  const palette = usePalette();
  const isRoomy = width >= ROOMY_PANE_WIDTH;
  const { fontScale } = useLayout();
  const nameWidth = (width - RESERVED_WIDTH) / fontScale;
  const fitsDisplaySize = character.name.length * LETTER_WIDTHS.display <= nameWidth;
  const fitsEveryWord = character.name.split(' ').every((word) => word.length * LETTER_WIDTHS.title <= nameWidth);
  const isNameInline = isRoomy || (fitsEveryWord && character.name.length * fontScale <= MAX_INLINE_NAME_LENGTH);
  const portrait = <CharacterPortrait character={character} size={isRoomy ? 96 : 76} />;
  const name = (
    <AppText variant={isRoomy || fitsDisplaySize ? 'display' : 'title'} role="heading">
      {character.name}
    </AppText>
  );
  return (
    <Column gap="sm">
      {!isNameInline && name}
      <Row gap="md">
        {isReadOnly ? (
          portrait
        ) : (
          <Pressable
            role="button"
            aria-label="Change portrait"
            onPress={onEditPortrait}
            style={({ pressed }) => pressed && styles.pressed}
          >
            {portrait}
            <View style={[styles.camera, { backgroundColor: palette.background, borderColor: palette.gold }]}>
              <Icon name="camera-outline" size={14} />
            </View>
          </Pressable>
        )}
        <Column isFlexible>
          {isNameInline && name}
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {joinFacts([sheet.species?.name, sheet.background?.name])}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {formatClassLevels(sheet.classes)}
          </AppText>
        </Column>
        <Column accessible gap="xs" style={styles.level}>
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>
            Level
          </AppText>
          <HexagonBadge text={String(sheet.level)} width={52} />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  camera: { position: 'absolute', right: -4, bottom: -4, padding: 4, borderWidth: 1, borderRadius: RADIUS.pill },
  level: { alignItems: 'center' },
});
