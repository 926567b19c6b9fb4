import { type ReactElement, useState } from 'react';

import { formatCoinCount } from '@/components/equipment/item-format';
import { AppButton } from '@/components/ui/app-button';
import { Grid } from '@/components/ui/grid';
import { TextField } from '@/components/ui/text-field';
import { MAX_COIN_COUNT } from '@/store/sheet/inventory';

interface CoinFormProps {
  count: number;
  onSave: (count: number) => void;
}

/** Spends, gains or sets an amount of one coin. */
export function CoinForm({ count, onSave }: CoinFormProps): ReactElement {
  const [amountText, setAmountText] = useState('');
  const [error, setError] = useState<string>();
  const amount = Number(amountText);

  function saveCount(nextCount: number): void {
    if (!/^\d+$/.test(amountText.trim())) setError('Enter a whole number, such as 25.');
    else if (nextCount < 0) setError(`You have only ${formatCoinCount(count)}.`);
    else if (nextCount > MAX_COIN_COUNT) setError(`A purse holds at most ${formatCoinCount(MAX_COIN_COUNT)}.`);
    else onSave(nextCount);
  }

  function changeAmount(text: string): void {
    setAmountText(text);
    setError(undefined);
  }

  return (
    <>
      <TextField
        label="Amount"
        value={amountText}
        onChangeText={changeAmount}
        keyboardType="number-pad"
        maxLength={String(MAX_COIN_COUNT).length}
        error={error}
      />
      <Grid columnCount={2} gap="sm">
        <AppButton label="Spend" icon="minus" variant="outlined" isCompact onPress={() => saveCount(count - amount)} />
        <AppButton label="Gain" icon="plus" isCompact onPress={() => saveCount(count + amount)} />
      </Grid>
      <AppButton label="Set as my total" variant="text" onPress={() => saveCount(amount)} />
    </>
  );
}
