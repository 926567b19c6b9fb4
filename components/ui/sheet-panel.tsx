import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseSheetContext } from '@/components/ui/sheet-context';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: 200 };

interface SheetPanelProps {
  header: ReactNode;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string;
  onClose: () => void;
  children: ReactNode;
}

const HeaderContext = createContext<ReactNode>(null);

/** The header is the sheet's handle, not a sticky header, whose buttons lose taps on Android once it is stuck. */
function SheetHandle(): ReactNode {
  return use(HeaderContext);
}

/** The part of a `ModalSheet` that slides in. A drag down or a tap outside closes it. */
export function SheetPanel({ header, scrollKey, onClose, children }: SheetPanelProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);
  const hasOpenedRef = useRef(false);

  /** Waits for the panel to have opened, so that the second half of a double tap does not close it. */
  function handleOutsidePress(): void {
    if (hasOpenedRef.current) onClose();
  }

  return (
    <HeaderContext value={header}>
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={handleOutsidePress}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        onChange={() => (hasOpenedRef.current = true)}
        onClose={onClose}
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - SPACING.xl}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal, backgroundColor: palette.background, borderColor: palette.gold }]}
      >
        <BottomSheetScrollView key={scrollKey} keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
