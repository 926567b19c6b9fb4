import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventMeasureBreaks } from '@/components/creatures/measure-format';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import type { StatBlock } from '@/types/stat-block';

interface CreatureRowProps {
  statBlock: StatBlock;
  subtitle: string;
  /** The control that picks the creature. */
  control: ReactNode;
  onPreview: (statBlock: StatBlock) => void;
}

/** A creature in a picker. Its name opens the stat block. */
export function CreatureRow({ statBlock, subtitle, control, onPreview }: CreatureRowProps): ReactElement {
  return (
    <ListRow
      title={statBlock.name}
      subtitle={preventMeasureBreaks(subtitle)}
      aria-label={`${statBlock.name} stat block, ${subtitle}`}
      accessory={<View style={styles.control}>{control}</View>}
      onPress={() => onPreview(statBlock)}
    />
  );
}

const styles = StyleSheet.create({
  control: { paddingRight: SPACING.xs },
});
