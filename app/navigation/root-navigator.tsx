import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { backupScreens } from '@/app/backup/screens';
import { builderScreens } from '@/app/builder/screens';
import { homebrewScreens } from '@/app/homebrew/screens';
import { StackNavigator } from '@/app/navigation/stack-navigator';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { sharedScreens } from '@/app/navigation/tab-stacks';
import { accountScreens } from '@/app/settings/screens';
import { sheetScreens } from '@/app/sheet/screens';
import { useAppSelector } from '@/hooks/use-store';

/** The tabs, and the screens that cover them. */
const rootScreens = {
  Tabs: () => TabNavigator,
  ...sharedScreens,
  ...builderScreens,
  ...sheetScreens,
  ...homebrewScreens,
  ...accountScreens,
  ...backupScreens,
};

export function RootNavigator(): ReactElement {
  const isCovered = useAppSelector((state) => state.overlays.modalCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.container}>
      <StackNavigator screens={rootScreens} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
