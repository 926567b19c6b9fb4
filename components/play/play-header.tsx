import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useLayout } from '@/hooks/use-layout';
import type { Sheet } from '@/types/sheet';
import { formatClassLevels } from '@/utils/format';

/** Below this width the name needs the room. */
const MIN_WIDTH_FOR_ICON = 360;

export function PlayHeader({ name, sheet }: { name: string; sheet: Sheet }): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  const openOverlay = useOpenOverlay();
  return (
    <ScreenHeader title={name} subtitle={formatClassLevels(sheet.classes)}>
      <IconAction icon="history" label="Log" onPress={() => openOverlay({ kind: 'log' })} />
      <AppButton
        label="Rest"
        icon={contentWidth >= MIN_WIDTH_FOR_ICON * fontScale ? 'campfire' : undefined}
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
