import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Stepper } from '@/components/ui/stepper';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { checkScores, SCORE_RANGES, STANDARD_ARRAY, swapScore } from '@/rules';
import type { AbilityScores, ScoreMethod } from '@/types/character';
import type { Ability } from '@/types/game';

interface BaseScoreControlProps {
  ability: Ability;
  method: ScoreMethod;
  scores: AbilityScores;
  onChange: (scores: AbilityScores) => void;
}

function ArrayScoreMenu({ ability, scores, onChange }: BaseScoreControlProps): ReactElement {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const name = ABILITY_NAMES[ability];

  function describeSwap(score: number): string | undefined {
    if (scores[ability] === score) return 'Current score';
    const holder = ABILITIES.find((other) => scores[other] === score);
    return holder && `Swap with ${ABILITY_NAMES[holder]}`;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Change ${name}, now ${scores[ability]}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && { backgroundColor: palette.pressed }]}
      >
        <AppText variant="largeValue">{scores[ability]}</AppText>
        <Icon name="menu-down" />
      </Pressable>
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={STANDARD_ARRAY.map((score) => ({
            title: String(score),
            subtitle: describeSwap(score),
            icon: scores[ability] === score ? 'check' : 'swap-horizontal',
            onPress: () => onChange(swapScore(scores, ability, score)),
          }))}
        />
      )}
    </>
  );
}

/** Sets one base score, and never offers a score that `method` forbids. */
export function BaseScoreControl(props: BaseScoreControlProps): ReactElement {
  const { ability, method, scores, onChange } = props;
  if (method === 'standardArray') return <ArrayScoreMenu {...props} />;
  const { min, max } = SCORE_RANGES[method];
  const score = scores[ability];
  const isAffordable = method === 'manual' || checkScores(method, { ...scores, [ability]: score + 1 }).isAllowed;
  return (
    <Stepper
      label={ABILITY_NAMES[ability]}
      value={score}
      min={min}
      max={isAffordable ? max : score}
      onChange={(nextScore) => onChange({ ...scores, [ability]: nextScore })}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
