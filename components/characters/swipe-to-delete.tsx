import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row has closed again by then, so a recycled row is never left open. */
  onDelete: () => void;
  /** While `isSwiping`, the row must ignore presses, since the release of a drag can arrive as one. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function closeAndDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: palette.dangerTint }]}>
        {isSwiping && (
          <>
            <Icon name="trash-can-outline" color="danger" />
            <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3}>
              Delete
            </AppText>
          </>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={closeAndDelete}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 104,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
