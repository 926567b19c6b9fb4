import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { LevelStepsField } from '@/components/homebrew/fields/level-steps-field';
import { createOptions, MODIFIER_OPTIONS } from '@/components/homebrew/fields/options';
import { formatCountOrNone, StepperRow } from '@/components/homebrew/fields/stepper-row';
import { bindScale, VALUE_SCALES } from '@/components/homebrew/fields/value-scales';
import { Column, Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { useEditedClassId } from '@/hooks/homebrew/use-editor-session';
import { describeFormula, getClassLevelName } from '@/rules/homebrew/describe-formula';
import { SUBCLASS_LEVEL } from '@/rules/homebrew/third-casting';
import type { Amount, Formula } from '@/types/effect';

type AmountSource = 'fixed' | Formula['from'];
type ScaleName = keyof typeof VALUE_SCALES;

const MIN_SOURCE_WIDTH = 90;

const DEFAULT_VALUES: Record<ScaleName, number> = {
  bonus: 1,
  count: 1,
  feet: 30,
  specialSpeed: 30,
  dieSize: 6,
  multiplier: 1,
};

function getSourceLabels(scale: ScaleName, classId?: string): Partial<Record<AmountSource, string>> {
  const levelTable = 'Grows at set levels';
  if (scale === 'dieSize') return { fixed: 'Fixed', levelTable };
  if (scale === 'feet') return { fixed: 'Fixed', levelTable };
  if (scale === 'specialSpeed') return { fixed: 'Fixed', value: 'Equal to your Speed', levelTable };
  return {
    fixed: 'Fixed',
    proficiency: 'Proficiency Bonus',
    abilityModifier: 'An ability modifier',
    characterLevel: 'Character level',
    ...(classId !== undefined && { classLevel: getClassLevelName(classId) }),
    levelTable,
  };
}

function createAmount(source: AmountSource, value: number, scale: ScaleName, classId?: string): Amount {
  switch (source) {
    case 'proficiency':
    case 'characterLevel':
      return { from: source };
    case 'abilityModifier':
      return { from: source, ability: 'con', ...(scale === 'count' && { minimum: 1 }) };
    case 'classLevel':
      return { from: source, classId: classId ?? '' };
    case 'levelTable':
      return { from: source, classId, steps: { [classId === undefined ? 1 : SUBCLASS_LEVEL]: value } };
    case 'value':
      return { from: source, key: 'speed.walk' };
    default:
      return value;
  }
}

function FormulaFields({
  formula,
  onChange,
}: {
  formula: Formula;
  onChange: (formula: Formula) => void;
}): ReactElement {
  const { multiplier = 1, offset = 0, minimum = 0 } = formula;
  const isPerLevel = formula.from === 'characterLevel' || formula.from === 'classLevel';
  return (
    <Column>
      {formula.from === 'abilityModifier' && (
        <DropdownField
          label="Ability"
          options={MODIFIER_OPTIONS}
          value={formula.ability}
          onChange={(ability) => onChange({ ...formula, ability })}
        />
      )}
      <StepperRow
        label={isPerLevel ? 'Per level' : 'Times'}
        {...bindScale(VALUE_SCALES.multiplier, multiplier, (value) => onChange({ ...formula, multiplier: value }))}
      />
      <StepperRow
        label="Then add"
        {...bindScale(VALUE_SCALES.bonus, offset, (value) => onChange({ ...formula, offset: value }))}
      />
      <StepperRow
        label="Minimum"
        value={minimum}
        min={0}
        max={20}
        formatValue={formatCountOrNone}
        onChange={(value) => onChange({ ...formula, minimum: value || undefined })}
      />
    </Column>
  );
}

interface AmountFieldProps {
  label: string;
  amount: Amount;
  scale: ScaleName;
  onChange: (amount: Amount) => void;
}

/** A number, or the rule that gives it. A rule without a form here is shown in words until another replaces it. */
export function AmountField({ label, amount, scale, onChange }: AmountFieldProps): ReactElement {
  const classId = useEditedClassId();
  const { fontScale } = useLayout();
  const isFixed = typeof amount === 'number';
  const source = isFixed ? 'fixed' : amount.from;
  const sourceLabels = getSourceLabels(scale, classId);

  function changeSource(nextSource: AmountSource): void {
    if (nextSource === source) return;
    onChange(createAmount(nextSource, isFixed ? amount : DEFAULT_VALUES[scale], scale, classId));
  }

  function renderDetails(): ReactElement | null {
    if (isFixed || amount.from === 'value') return null;
    if (amount.from === 'levelTable') {
      const changeSteps = (steps: typeof amount.steps): void => onChange({ ...amount, steps });
      return <LevelStepsField label={label} steps={amount.steps} scale={VALUE_SCALES[scale]} onChange={changeSteps} />;
    }
    return <FormulaFields formula={amount} onChange={onChange} />;
  }

  return (
    <Column gap="sm">
      <Row gap="xs" isWrapping style={styles.sourceRow}>
        <Column style={[styles.source, { flexBasis: MIN_SOURCE_WIDTH * fontScale }]}>
          <DropdownField
            label={label}
            options={createOptions(sourceLabels)}
            value={source}
            placeholder={upperFirst(describeFormula(amount))}
            onChange={changeSource}
          />
        </Column>
        {isFixed && <Stepper label={label} {...bindScale(VALUE_SCALES[scale], amount, onChange)} />}
      </Row>
      {renderDetails()}
    </Column>
  );
}

const styles = StyleSheet.create({
  sourceRow: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  source: { flexGrow: 1 },
});
