import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilledAction } from '@/components/characters/filled-action';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';

/** The +. It sits in the header, because a floating button would cover the cards' Play buttons. */
export function NewCharacterAction({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <FilledAction label="New character" onPress={onPress} style={styles.button}>
      <Icon name="plus" size={26} color="onGold" />
    </FilledAction>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
});
