import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/account/icon-tile';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import type { PaywallReason } from '@/types/routes/account';

const BENEFITS: { reason: PaywallReason; icon: IconName; title: string; text: string }[] = [
  {
    reason: 'characters',
    icon: 'account-group-outline',
    title: 'Unlimited characters',
    text: 'A hero for every campaign.',
  },
  {
    reason: 'homebrew',
    icon: 'flask-outline',
    title: 'Your own homebrew',
    text: 'Spells, subclasses and more.',
  },
  {
    reason: 'sync',
    icon: 'cloud-sync-outline',
    title: 'Sync on every device',
    text: 'Pick up where you left off.',
  },
];

interface BenefitListProps {
  /** Listed first. */
  reason: PaywallReason;
}

export function BenefitList({ reason }: BenefitListProps): ReactElement {
  return (
    <Column gap="md">
      {sortBy(BENEFITS, (benefit) => benefit.reason !== reason).map(({ icon, title, text }) => (
        <Row key={title} gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
