import { type ReactElement, useState } from 'react';

import { AdjustmentForm } from '@/components/breakdown/adjustment-form';
import { TermList } from '@/components/breakdown/term-list';
import { ValueRoller } from '@/components/breakdown/value-roller';
import { RuleCard } from '@/components/glossary/rule-card';
import { AppButton } from '@/components/ui/app-button';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { formatTotal } from '@/rules';
import { selectSheet } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { addAdjustment, removeAdjustment } from '@/store/play/customizations';
import { selectPlaySheet } from '@/store/play/selectors';

const FEET_PER_STEP = 5;

interface BreakdownSheetProps {
  characterId: string;
  /** A key of the sheet's `computedValues`. */
  valueKey: string;
  /** Explains the value with conditions and active effects, as Play shows it. */
  isInPlay?: boolean;
  onClose: () => void;
}

/** Explains one number: its terms, its roll, the player's own bonuses and its rule. It is open while it is mounted. */
export function BreakdownSheet({ characterId, valueKey, isInPlay, onClose }: BreakdownSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector((state) => (isInPlay ? selectPlaySheet : selectSheet)(state, characterId));
  const isEditable = useAppSelector((state) => !selectAccess(state).readOnlyCharacterIds.has(characterId));
  const [isAddingBonus, setIsAddingBonus] = useState(false);
  const value = sheet?.computedValues[valueKey];
  if (!sheet || !value) return null;

  const isDistance = value.format === 'feet';
  return (
    <ModalSheet
      title={value.label}
      trailing={<HexagonBadge text={isDistance ? String(value.total) : formatTotal(value)} width={56} />}
      onClose={onClose}
    >
      <TermList
        value={value}
        onRemoveAdjustment={
          isEditable ? (adjustmentId) => dispatch(removeAdjustment(characterId, adjustmentId)) : undefined
        }
      />
      {isAddingBonus ? (
        <AdjustmentForm
          step={isDistance ? FEET_PER_STEP : 1}
          onCancel={() => setIsAddingBonus(false)}
          onSave={(values) => {
            dispatch(addAdjustment(characterId, { ...values, target: valueKey }));
            setIsAddingBonus(false);
          }}
        />
      ) : (
        <>
          <ValueRoller sheet={sheet} valueKey={valueKey} />
          {isEditable && (
            <AppButton label="Add my own bonus" variant="outlined" onPress={() => setIsAddingBonus(true)} />
          )}
          <RuleCard entryId={value.glossaryId} />
        </>
      )}
    </ModalSheet>
  );
}
