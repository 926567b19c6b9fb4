import type { ReactElement } from 'react';

import { BaseScoreControl } from '@/components/builder/base-score-control';
import type { EditorProps } from '@/components/builder/editor-props';
import { ResultingNumbers } from '@/components/builder/resulting-numbers';
import { ScoreCard } from '@/components/builder/score-card';
import { TwoColumns } from '@/components/builder/two-columns';
import { AbilityIncreaseList } from '@/components/choices/ability-increase-list';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { ABILITIES } from '@/constants/game';
import { SPACING } from '@/constants/theme';
import { countColumns, useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import {
  BACKGROUND_ABILITIES_CHOICE_ID,
  calculatePointBuyCost,
  deriveSheet,
  getContentIndex,
  POINT_BUY_BUDGET,
  SCORE_RANGES,
  STANDARD_ARRAY,
} from '@/rules';
import { applySuggestedScores, setScoreMethod } from '@/store/builder/draft-edits';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';

const MIN_CARD_WIDTH = 132;
const METHOD_OPTIONS = [
  { value: 'standardArray', label: 'Array' },
  { value: 'pointBuy', label: 'Point buy' },
  { value: 'manual', label: 'Manual' },
] as const;

function describeMethod({ scoreMethod }: Character): string {
  const { min, max } = SCORE_RANGES[scoreMethod];
  if (scoreMethod === 'standardArray') return `Standard array: ${STANDARD_ARRAY.join(', ')}. Tap a score to swap it.`;
  if (scoreMethod === 'manual') return `Set the scores that you rolled, each from ${min} to ${max}.`;
  return `Spend ${POINT_BUY_BUDGET} points on scores from ${min} to ${max}. A step costs 1, or 2 above 13.`;
}

/** For the footer, where it stays in view while the scores scroll. */
export function formatPointsLeft({ scoreMethod, abilities }: Character): string | undefined {
  if (scoreMethod !== 'pointBuy') return undefined;
  return `${POINT_BUY_BUDGET - calculatePointBuyCost(abilities)} of ${POINT_BUY_BUDGET} points left`;
}

/** The base scores by one of three methods, and the background's increases. */
export function ScoresEditor({ character, onChange }: EditorProps): ReactElement {
  const content = useAppSelector(selectContent);
  const { isWide, contentWidth, fontScale } = useLayout();
  const sheet = deriveSheet(character, content);
  const startingClass = getContentIndex(content).classes.get(character.levels[0]?.classId);
  const increaseChoice = sheet.choices.find(({ id }) => id === BACKGROUND_ABILITIES_CHOICE_ID);
  const gridWidth = (isWide ? contentWidth / 2 : contentWidth) - 2 * SPACING.lg;
  const columnCount = Math.min(3, countColumns(gridWidth, MIN_CARD_WIDTH * Math.min(fontScale, 1.2), SPACING.md));

  const baseScores = (
    <Column gap="sm">
      <SegmentedControl
        options={METHOD_OPTIONS}
        value={character.scoreMethod}
        onChange={(method) => onChange(setScoreMethod(character, method, content))}
      />
      <AppText variant="caption" color="secondaryText">
        {describeMethod(character)}
      </AppText>
      <Grid columnCount={columnCount}>
        {ABILITIES.map((ability) => (
          <ScoreCard
            key={ability}
            ability={ability}
            baseScore={character.abilities[ability]}
            total={sheet.computedValues[`ability.${ability}`].total}
            isPrimary={startingClass?.primaryAbility.includes(ability) ?? false}
          >
            <BaseScoreControl
              ability={ability}
              method={character.scoreMethod}
              scores={character.abilities}
              onChange={(abilities) => onChange({ ...character, abilities })}
            />
          </ScoreCard>
        ))}
      </Grid>
      {startingClass && (
        <AppButton
          variant="text"
          icon="auto-fix"
          label="Use suggested scores"
          onPress={() => onChange(applySuggestedScores(character, content))}
        />
      )}
    </Column>
  );
  const increases = increaseChoice && (
    <Section
      title={`${increaseChoice.sourceLabel} increases`}
      trailing={<Tag label={`${increaseChoice.selectedIds.length} of ${increaseChoice.count}`} />}
    >
      <AppText variant="caption" color="secondaryText">
        Raise one score by 2 and another by 1, or all three by 1. No score goes past 20.
      </AppText>
      <AbilityIncreaseList character={character} sheet={sheet} choice={increaseChoice} onChange={onChange} />
    </Section>
  );
  return (
    <TwoColumns
      primary={baseScores}
      secondary={
        <>
          {increases}
          <ResultingNumbers character={character} />
        </>
      }
    />
  );
}
