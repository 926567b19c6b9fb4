import { type ReactElement, type ReactNode, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { CreateHomebrewButton } from '@/components/homebrew/homebrew-entry-button';
import { OptionCard } from '@/components/options/option-card';
import { findOption, type TaggedOption } from '@/components/options/option-entries';
import { OptionPage } from '@/components/options/option-page';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { ScrollColumn } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useOptionDetail } from '@/hooks/builder/use-option-detail';
import { countColumns, useLayout } from '@/hooks/use-layout';
import { CONTENT_KEYS } from '@/rules';
import type { ClassDef } from '@/types/character-option';

const MIN_CARD_WIDTH = 136;
const MAX_COLUMN_COUNT = 4;
const LIST_WIDTH_SHARE = 0.54;

const INTRODUCTIONS = {
  class: 'Your class is what you do best: how you fight, and what magic you have.',
  species: 'Your species gives you a size, a speed and a few traits. Any species suits any class.',
  background: 'Your background is your life so far. It raises your ability scores, and gives a feat and two skills.',
};

interface OptionPickerProps {
  kind: 'class' | 'species' | 'background';
  selectedId?: string;
  /** Marks the backgrounds that raise this class's primary ability. */
  classId?: string;
  /** Shown above the cards in place of the introduction. */
  header?: ReactNode;
  onSelect: (optionId: string) => void;
}

function getClassHint({ kind, entry }: TaggedOption, classDef?: ClassDef): string | undefined {
  if (kind !== 'background' || !classDef) return undefined;
  const raisesPrimaryAbility = classDef.primaryAbility.some((ability) => entry.abilityOptions.includes(ability));
  return raisesPrimaryAbility ? `Suits a ${classDef.name}` : undefined;
}

/** Every option of `kind` as cards. A wide window shows the selected option's page beside them. */
export function OptionPicker({ kind, selectedId, classId = '', header, onSelect }: OptionPickerProps): ReactElement {
  const index = useContentIndex();
  const { isWide, isShort, contentWidth, fontScale } = useLayout();
  const openOptionDetail = useOptionDetail(kind, onSelect);
  // Stable handlers let a pick re-render only the two cards that it changes.
  const selectOption = useLatestCallback(onSelect);
  const openDetail = useLatestCallback((optionId: string) =>
    openOptionDetail(optionId, { isPicked: optionId === selectedId }),
  );
  const options = useMemo(
    () => [...index[CONTENT_KEYS[kind]].keys()].flatMap((optionId) => findOption({ kind, optionId }, index) ?? []),
    [index, kind],
  );
  const selectedOption = options.find(({ entry }) => entry.id === selectedId);
  const hasPane = isWide && !isShort;
  const listWidth = hasPane ? contentWidth * LIST_WIDTH_SHARE : contentWidth;
  const columnCount = countColumns(listWidth - 2 * SPACING.lg, MIN_CARD_WIDTH * fontScale, SPACING.md);

  const pane = selectedOption ? (
    <OptionPage key={selectedId} option={selectedOption} isSingleColumn />
  ) : (
    <EmptyState icon="gesture-tap" title={`Pick a ${kind}`} message="Tap one to read all about it here." />
  );
  return (
    <SplitView listWidth={listWidth} detail={hasPane ? pane : undefined}>
      <ScrollColumn isFullWidth>
        {header ?? (!isShort && <AppText color="secondaryText">{INTRODUCTIONS[kind]}</AppText>)}
        <Column role="radiogroup">
          <Grid isStaggered columnCount={Math.min(columnCount, hasPane ? MAX_COLUMN_COUNT - 1 : MAX_COLUMN_COUNT)}>
            {options.map((option) => (
              <OptionCard
                key={option.entry.id}
                option={option}
                isSelected={option === selectedOption}
                hint={getClassHint(option, index.classes.get(classId))}
                onSelect={selectOption}
                onOpenDetail={openDetail}
              />
            ))}
          </Grid>
        </Column>
        {kind !== 'class' && <CreateHomebrewButton kind={kind} />}
      </ScrollColumn>
    </SplitView>
  );
}
