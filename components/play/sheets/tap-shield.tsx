import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SHIELD_DURATION_MS = 300;

/** Covers the screen for a moment after a sheet closes, so the second half of a double tap cannot spend what lay under it. */
export function TapShield({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement | null {
  const [isRaised, setIsRaised] = useState(false);
  if (isSheetOpen && !isRaised) setIsRaised(true);

  useEffect(() => {
    if (isSheetOpen || !isRaised) return;
    const timeout = setTimeout(() => setIsRaised(false), SHIELD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isSheetOpen, isRaised]);

  return isRaised ? <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
