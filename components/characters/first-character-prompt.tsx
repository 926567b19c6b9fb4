import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Emblem } from '@/components/ui/emblem';
import { ScrollColumn } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';

/** The lowest window, for each unit of text scale, that fits the main button below the picture. */
const MIN_HEIGHT_WITH_SCENE = 400;

export function FirstCharacterPrompt({ onCreate }: { onCreate: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { isShort } = useLayout();
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();
  const hasScene = isShort || height >= MIN_HEIGHT_WITH_SCENE * fontScale;
  return (
    <ScrollColumn>
      <Column gap="lg" style={[styles.container, isShort && styles.shortContainer]}>
        {hasScene && (
          <Column isFlexible={isShort}>
            <Emblem id="first-character" style={styles.scene} />
          </Column>
        )}
        <Column gap="sm" isFlexible={isShort}>
          <AppText variant="title" role="heading" isCentered>
            Your story starts here
          </AppText>
          <AppText color="secondaryText" isCentered style={styles.message}>
            Five short steps, no book needed. Castquill does the math.
          </AppText>
          <AppButton
            label={isLargeText ? 'Create a character' : 'Create your first character'}
            isCompact
            onPress={onCreate}
          />
          <AppButton
            label="Import from a file"
            variant="text"
            icon="tray-arrow-down"
            onPress={() => navigation.navigate('Backup')}
          />
        </Column>
      </Column>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 520 },
  shortContainer: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  scene: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card },
  message: { marginBottom: SPACING.sm },
});
