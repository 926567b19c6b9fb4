import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { useServices } from '@/hooks/use-services';
import { calculateFixedHitPoints, rollDie } from '@/rules';

interface HitPointsPickerProps {
  hitDie: number;
  /** `undefined` takes the fixed value. */
  roll?: number;
  onChange: (roll?: number) => void;
}

export function HitPointsPicker({ hitDie, roll, onChange }: HitPointsPickerProps): ReactElement {
  const { getRandom } = useServices();
  const rollHitDie = (): void => onChange(rollDie(hitDie, getRandom));
  return (
    <Section title="Hit Points">
      <SegmentedControl
        options={[
          { value: 'fixed', label: `Take ${calculateFixedHitPoints(hitDie)}` },
          { value: 'rolled', label: `Roll 1d${hitDie}` },
        ]}
        value={roll === undefined ? 'fixed' : 'rolled'}
        onChange={(method) => onChange(method === 'fixed' ? undefined : (roll ?? rollDie(hitDie, getRandom)))}
      />
      {roll !== undefined && (
        <Card>
          <Row isWrapping style={styles.roll}>
            <Stepper label="Hit Die roll" value={roll} min={1} max={hitDie} onChange={onChange} />
            <AppButton
              label="Roll again"
              variant="outlined"
              icon="dice-multiple-outline"
              isCompact
              onPress={rollHitDie}
            />
          </Row>
        </Card>
      )}
      <AppText variant="caption" color="secondaryText">
        {roll === undefined ? '' : 'Rolled your own die? Set its number above. '}Your Constitution modifier is added,
        and your current Hit Points rise by as much as your maximum.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  roll: { justifyContent: 'space-between' },
});
