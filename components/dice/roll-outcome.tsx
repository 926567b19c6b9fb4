import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DieFace } from '@/components/dice/die-face';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RollResult } from '@/rules';
import { formatSigned } from '@/utils/format';

interface RollOutcomeProps {
  result: RollResult;
  /** What VoiceOver says when the outcome appears. */
  announcement?: string;
}

/** Every die of a roll, its bonus and its total. */
export function RollOutcome({ result, announcement }: RollOutcomeProps): ReactElement {
  useAnnouncement(announcement);
  return (
    <Row gap="md">
      <Row gap="xs" isFlexible isWrapping style={styles.dice}>
        {result.dice.map((die, index) => (
          <DieFace key={index} die={die} />
        ))}
        {result.bonus !== 0 && (
          <AppText variant="strong" color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.bonus}>
            {formatSigned(result.bonus)}
          </AppText>
        )}
      </Row>
      <AppText variant="largeValue" color="goldText" aria-label={`Rolled ${result.total}`}>
        {result.total}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dice: { alignItems: 'flex-start' },
  bonus: { paddingVertical: 10, paddingLeft: 4 },
});
