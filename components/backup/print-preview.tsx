import chunk from 'lodash/chunk';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { listCardSpells } from '@/components/backup/print/card-layout';
import type { PrintOptions } from '@/components/backup/print/create-document';
import { CharacterPortrait } from '@/components/characters/character-portrait';
import { SpellArt } from '@/components/spells/spell-art';
import { ABILITIES } from '@/constants/game';
import { FONTS, PALETTES } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';
import { formatClassLevels } from '@/utils/format';
import { PAGE_LAYOUTS } from '@/utils/print/paper';

/** Paper is white in both themes. */
const PAPER_COLORS = PALETTES.light;
const PAGE_WIDTH = 210;
const MAX_SCALE = 2;
/** The window height that the rest of the screen needs, when the options are beside the preview and when below it. */
const RESERVED_HEIGHTS = { beside: 230, below: 560 };

interface MiniatureProps {
  character: Character;
  sheet: Sheet;
  options: PrintOptions;
}

function MiniatureText({ text, size }: { text: string | number; size: number }): ReactElement {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { fontSize: size, lineHeight: size * 1.4 }]}>
      {text}
    </Text>
  );
}

function RuledLines({ lineCount, flex = 1 }: { lineCount: number; flex?: number }): ReactElement {
  return (
    <View style={[styles.lines, { flex }]}>
      {times(lineCount, (index) => (
        <View key={index} style={styles.line} />
      ))}
    </View>
  );
}

function SheetMiniature({ character, sheet, options }: MiniatureProps): ReactElement {
  return (
    <>
      <View style={[styles.row, styles.header]}>
        {options.includesPictures && <CharacterPortrait character={character} size={34} />}
        <View style={styles.fill}>
          <MiniatureText text={character.name} size={14} />
          <MiniatureText text={formatClassLevels(sheet.classes)} size={7} />
        </View>
      </View>
      <View style={styles.row}>
        {ABILITIES.map((ability) => (
          <View key={ability} style={[styles.box, styles.ability]}>
            <MiniatureText text={sheet.computedValues[`ability.${ability}`].total} size={11} />
            <MiniatureText text={ability.toUpperCase()} size={6} />
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.fill]}>
        <RuledLines lineCount={16} />
        <RuledLines lineCount={11} flex={2} />
      </View>
    </>
  );
}

function CardsMiniature({ sheet, options }: MiniatureProps): ReactElement[] {
  const spells = listCardSpells(sheet).map(({ spell }) => spell);
  const slots = times(9, (index) => spells.at(index));
  return chunk(slots, 3).map((rowSpells, rowIndex) => (
    <View key={rowIndex} style={[styles.row, styles.fill]}>
      {rowSpells.map((spell, index) =>
        spell ? (
          <View key={index} style={styles.box}>
            {options.includesPictures && <SpellArt imageKey={spell.imageKey} style={styles.picture} />}
            <MiniatureText text={spell.name} size={6} />
            <RuledLines lineCount={5} />
          </View>
        ) : (
          <View key={index} style={[styles.box, styles.emptyBox]} />
        ),
      )}
    </View>
  ));
}

interface PrintPreviewProps extends MiniatureProps {
  /** Whether the form's options are beside the preview instead of below it. */
  isBesideOptions: boolean;
}

/** A simplified drawing of the first page, which follows the options. */
export function PrintPreview({ isBesideOptions, ...props }: PrintPreviewProps): ReactElement {
  const { width, height } = PAGE_LAYOUTS[props.options.paperSize];
  const { contentWidth } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const pageHeight = (PAGE_WIDTH * height) / width;
  const maxHeight = isBesideOptions
    ? windowHeight - RESERVED_HEIGHTS.beside
    : Math.max(pageHeight, windowHeight - RESERVED_HEIGHTS.below);
  const maxWidth = contentWidth * (isBesideOptions ? 0.4 : 0.8);
  const scale = Math.min(MAX_SCALE, maxHeight / pageHeight, maxWidth / PAGE_WIDTH);
  return (
    <View aria-hidden style={[styles.frame, { height: pageHeight * scale }]}>
      <View style={[styles.page, { height: pageHeight, transform: [{ scale }] }]}>
        {props.options.kind === 'sheet' ? <SheetMiniature {...props} /> : <CardsMiniature {...props} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  page: {
    width: PAGE_WIDTH,
    gap: 5,
    padding: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: PAPER_COLORS.outline,
    backgroundColor: PAPER_COLORS.background,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: 5 },
  header: { alignItems: 'center', paddingBottom: 5, borderBottomWidth: 1, borderColor: PAPER_COLORS.gold },
  text: { fontFamily: FONTS.display, color: PAPER_COLORS.text },
  box: { flex: 1, padding: 2, borderWidth: 1, borderRadius: 4, borderColor: PAPER_COLORS.gold },
  emptyBox: { opacity: 0 },
  ability: { alignItems: 'center' },
  picture: { height: 28, borderRadius: 2 },
  lines: { justifyContent: 'space-evenly' },
  line: { height: 2, borderRadius: 1, backgroundColor: PAPER_COLORS.outline },
});
