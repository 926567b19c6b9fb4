import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CardListField } from '@/components/homebrew/fields/card-list-field';
import { SpellRollForm } from '@/components/homebrew/spell-form/spell-roll-form';
import { AppButton } from '@/components/ui/app-button';
import { Column } from '@/components/ui/stack';
import { useAppendItem } from '@/hooks/homebrew/use-form-field';
import { describeSpellRoll } from '@/rules/homebrew/describe-spell-roll';
import { MAX_ROLL_COUNT } from '@/rules/homebrew/limits';
import type { SpellRoll } from '@/types/spell';

const NEW_ROLL: SpellRoll = { kind: 'damage', dice: { count: 1, size: 8 } };

export function SpellRollList({ isCantrip }: { isCantrip: boolean }): ReactElement {
  const appendItem = useAppendItem();
  const rolls: SpellRoll[] | undefined = useWatch({ name: 'rolls' });
  const [openPath, setOpenPath] = useState<string>();
  const isFull = (rolls?.length ?? 0) >= MAX_ROLL_COUNT;
  return (
    <Column gap="sm">
      <CardListField<SpellRoll>
        path="rolls"
        openPath={openPath}
        onOpen={setOpenPath}
        describeItem={(roll) => ({ ...describeSpellRoll(roll, isCantrip), icon: 'dice-multiple-outline' })}
        renderForm={(props) => <SpellRollForm {...props} isCantrip={isCantrip} />}
      />
      <AppButton
        label={isFull ? `At most ${MAX_ROLL_COUNT} rolls` : 'Add damage or healing'}
        icon="plus"
        variant="outlined"
        isDisabled={isFull}
        onPress={() => setOpenPath(appendItem('rolls', NEW_ROLL))}
      />
    </Column>
  );
}
