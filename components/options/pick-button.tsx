import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import type { PickStatus } from '@/types/routes/builder';

interface PickButtonProps extends PickStatus {
  name: string;
  onPick: () => void;
}

export function PickButton({ name, isPicked, unavailableReason, onPick }: PickButtonProps): ReactElement {
  return (
    <>
      {unavailableReason ? <Notice icon="lock-outline" tone="neutral" title={unavailableReason} /> : null}
      <AppButton
        label={isPicked ? 'Picked' : `Pick ${name}`}
        icon={isPicked ? 'check' : undefined}
        isDisabled={isPicked || unavailableReason !== undefined}
        onPress={onPick}
      />
    </>
  );
}
