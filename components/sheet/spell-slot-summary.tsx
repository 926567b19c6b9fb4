import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { openRule } from '@/store/overlays';
import { formatCount } from '@/utils/format';

interface SlotCardProps {
  title: string;
  slots: { level: number; count: number }[];
  onPress: () => void;
}

function SlotCard({ title, slots, onPress }: SlotCardProps): ReactElement {
  const description = slots.map(({ level, count }) => formatCount(count, `level ${level} slot`)).join(', ');
  return (
    <Card aria-label={`${title}: ${description}`} onPress={onPress} style={styles.card}>
      <AppText variant="strong">{title}</AppText>
      <Row isWrapping gap="md" style={styles.levels}>
        {slots.map(({ level, count }) => (
          <Column key={level} style={styles.level}>
            <Row style={styles.pips}>
              {Array.from({ length: count }, (_, index) => (
                <Icon key={index} name="rhombus" size={16} />
              ))}
            </Row>
            <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>{`Level ${level}`}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** The slots that a Long Rest restores. Play spends them. */
export function SpellSlotSummary({ sheet: { spellSlots, pactSlots }, onOpenValue }: ValueSourceProps): ReactElement {
  const dispatch = useAppDispatch();
  const slots = spellSlots.map((count, level) => ({ level, count })).filter(({ count }) => count > 0);
  return (
    <>
      {slots.length > 0 && (
        <SlotCard title="Spell slots" slots={slots} onPress={() => onOpenValue('slots.casterLevel')} />
      )}
      {pactSlots.count > 0 && (
        <SlotCard title="Pact slots" slots={[pactSlots]} onPress={() => dispatch(openRule('pact-magic'))} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  levels: { flexShrink: 1 },
  level: { alignItems: 'center', gap: 2 },
  pips: { gap: 0 },
});
