import times from 'lodash/times';
import without from 'lodash/without';
import type { ReactElement } from 'react';

import type { ChoiceEditorProps } from '@/components/builder/editor-props';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { useAppSelector } from '@/hooks/use-store';
import { applySelection, calculateModifier, listChoiceOptions } from '@/rules';
import { selectContent } from '@/store/content';
import { formatSigned } from '@/utils/format';

export function AbilityIncreaseList({ character, sheet, choice, onChange }: ChoiceEditorProps): ReactElement {
  const content = useAppSelector(selectContent);
  const hasPointsLeft = choice.selectedIds.length < choice.count;

  function setIncrease(ability: string, increase: number): void {
    const selectedIds = [...without(choice.selectedIds, ability), ...times(increase, () => ability)];
    onChange(applySelection(character, choice.id, selectedIds));
  }

  return (
    <RowGroup>
      {listChoiceOptions(choice, character, sheet, content).map((option) => {
        const { id, name, selectedCount, canSelectAgain, unavailableReason } = option;
        const { total } = sheet.computedValues[`ability.${id}`];
        const canRaise = hasPointsLeft && (selectedCount > 0 ? canSelectAgain : !unavailableReason);
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={`Score ${total} (${formatSigned(calculateModifier(total))}) ${unavailableReason ?? ''}`.trim()}
            accessory={
              <Stepper
                label={`${name} bonus`}
                value={selectedCount}
                min={0}
                max={canRaise ? selectedCount + 1 : selectedCount}
                formatValue={formatSigned}
                onChange={(increase) => setIncrease(id, increase)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
