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
import { selectAccess } from '@/store/entitlement/access';
import { addAdjustment, removeAdjustment } from '@/store/play/customizations';
import type { Sheet } from '@/types/sheet';

const FEET_PER_STEP = 5;

interface BreakdownSheetProps {
  sheet: Sheet;
  /** A key of `sheet.computedValues`. */
  valueKey: string;
  onClose: () => void;
}

/** Explains one number: its terms, its roll, the player's own bonuses and its rule. It is open while it is mounted. */
export function BreakdownSheet({ sheet, valueKey, onClose }: BreakdownSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { characterId } = sheet;
  const isEditable = useAppSelector((state) => !selectAccess(state).readOnlyCharacterIds.has(characterId));
  const [isAddingBonus, setIsAddingBonus] = useState(false);
  const value = sheet.computedValues[valueKey];
  if (!value) return null;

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
