import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useIsLargeText } from '@/hooks/use-large-text';
import type { UseCount } from '@/rules';

interface PaymentRowProps {
  label: string;
  icon: IconName;
  /** What paying this way gives, such as the upcast dice. */
  outcome?: string;
  count?: UseCount;
  disabledReason?: string;
  onPress: () => void;
}

/** One way to pay for a spell or an action. A tap pays. */
export function PaymentRow({ label, icon, outcome, count, disabledReason, onPress }: PaymentRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const countText = count ? `${count.remaining} of ${count.max} left` : 'No slot';
  const subtitle = disabledReason ?? outcome;
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      icon={isLargeText ? undefined : icon}
      aria-label={[label, countText, subtitle].filter(Boolean).join(', ')}
      isDisabled={disabledReason !== undefined}
      onPress={onPress}
      trailing={
        <AppText variant="caption" color={disabledReason ? 'secondaryText' : 'goldText'} maxFontSizeMultiplier={1.4}>
          {countText}
        </AppText>
      }
    />
  );
}
