import type { ReactElement, ReactNode } from 'react';

import { formatBonusDie } from '@/components/dice/roll-format';
import { describeRollMode, describeValue, RollModeMark } from '@/components/breakdown/roll-mode-mark';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { formatTotal } from '@/rules';

interface ValueRowProps extends ValueSourceProps {
  valueKey: string;
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** A row with a number that opens its breakdown. */
export function ValueRow({ sheet, onOpenValue, valueKey, title, subtitle, leading }: ValueRowProps): ReactElement {
  const value = sheet.computedValues[valueKey];
  return (
    <ListRow
      title={title ?? value.label}
      subtitle={[subtitle, describeRollMode(value)].filter(Boolean).join(' · ')}
      leading={leading}
      aria-label={describeValue(value)}
      onPress={() => onOpenValue(valueKey)}
      trailing={
        <Row gap="xs">
          <RollModeMark value={value} />
          <AppText variant="value">{formatTotal(value)}</AppText>
          {value.bonusDice.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {value.bonusDice.map(formatBonusDie).join(' ')}
            </AppText>
          )}
        </Row>
      }
    />
  );
}
