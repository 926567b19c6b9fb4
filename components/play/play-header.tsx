import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import type { Sheet } from '@/types/sheet';
import { formatClassLevels } from '@/utils/format';

export function PlayHeader({ name, sheet }: { name: string; sheet: Sheet }): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <ScreenHeader title={name} subtitle={formatClassLevels(sheet.classes)}>
      <IconAction icon="history" label="Log" onPress={() => openOverlay({ kind: 'log' })} />
      <AppButton
        label="Rest"
        icon="campfire"
        variant="outlined"
        isCompact
        onPress={() => openOverlay({ kind: 'rest' })}
        style={styles.restButton}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  restButton: { marginRight: SPACING.sm },
});
