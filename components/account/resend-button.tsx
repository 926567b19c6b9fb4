import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { useCountdown } from '@/hooks/account/use-countdown';

interface ResendButtonProps {
  resendTime: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ResendButton({ resendTime, isDisabled, onPress }: ResendButtonProps): ReactElement {
  const secondCount = useCountdown(resendTime);
  return (
    <AppButton
      variant="text"
      label={secondCount > 0 ? `Send a new code in ${secondCount} s` : 'Send a new code'}
      isDisabled={isDisabled || secondCount > 0}
      onPress={onPress}
    />
  );
}
