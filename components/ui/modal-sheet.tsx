import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { CloseSheetContext } from '@/components/ui/sheet-context';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useModalPresence } from '@/hooks/use-modal-presence';
import { usePalette } from '@/hooks/use-palette';

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: 200 };

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Shown between the title and the close button. */
  trailing?: ReactNode;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string;
  onClose: () => void;
  /** What Android's back button does. Default: `onClose`. */
  onBack?: () => void;
  children: ReactNode;
}

const HeaderContext = createContext<ReactNode>(null);

/** The header is the sheet's handle, not a sticky header, whose buttons lose taps on Android once it is stuck. */
function SheetHandle(): ReactNode {
  return use(HeaderContext);
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} accessible={false} />;
}

/** A bottom sheet that is open while it is mounted. It is as tall as its content, and scrolls past the window's height. */
export function ModalSheet({
  title,
  subtitle,
  leading,
  trailing,
  scrollKey,
  onClose,
  onBack = onClose,
  children,
}: ModalSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useBackButton(onBack);
  useModalPresence();

  const header = (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: palette.secondaryText }]} />
      <Row gap="xs">
        {leading}
        <Column isFlexible>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
        <IconAction icon="close" label="Close" color="secondaryText" onPress={onClose} />
      </Row>
    </View>
  );
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);

  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <HeaderContext value={header}>
          <BottomSheet
            onClose={onClose}
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top}
            maxDynamicContentSize={height - insets.top - SPACING.xl}
            keyboardBlurBehavior="restore"
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={renderBackdrop}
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
      </View>
    </Portal>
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
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, marginVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
