import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import type { PickStatus } from '@/types/routes/builder';

interface PickButtonProps extends PickStatus {
  name: string;
  onPick: () => void;
}

export function PickButton({ name, isPicked, unavailableReason, onPick }: PickButtonProps): ReactElement {
  return (
    <>
      {unavailableReason ? (
        <AppText variant="strong" isCentered maxFontSizeMultiplier={1.3}>
          {unavailableReason}
        </AppText>
      ) : null}
      <AppButton
        label={isPicked ? 'Picked' : `Pick ${name}`}
        icon={isPicked ? 'check' : undefined}
        isDisabled={isPicked || unavailableReason !== undefined}
        onPress={onPick}
      />
    </>
  );
}
