import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePalette } from '@/hooks/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import type { RootState } from '@/store';
import { selectSyncProblems } from '@/store/sync/problems';
import { selectSyncStatus } from '@/store/sync/status';

interface Banner {
  icon: IconName;
  text: string;
  tone: Tone;
  route: 'Settings' | 'SignIn' | 'ReplacedVersions';
}

const BANNERS = {
  conflict: { icon: 'history', text: 'Sync replaced an edit – review it', tone: 'gold', route: 'ReplacedVersions' },
  offline: { icon: 'cloud-off-outline', text: 'Offline – will sync', tone: 'info', route: 'Settings' },
  sessionExpired: { icon: 'account-key-outline', text: 'Sign in again to sync', tone: 'gold', route: 'SignIn' },
  paused: { icon: 'pause-circle-outline', text: 'Sync is paused', tone: 'neutral', route: 'Settings' },
  otherAccount: { icon: 'account-switch-outline', text: 'Choose what to sync', tone: 'gold', route: 'Settings' },
  problem: { icon: 'cloud-alert', text: "Some changes didn't sync", tone: 'danger', route: 'Settings' },
} satisfies Record<string, Banner>;

function selectBanner(state: RootState): Banner | undefined {
  if (state.sync.recoverableVersions.some(({ isSeen }) => !isSeen)) return BANNERS.conflict;
  const status = selectSyncStatus(state);
  if (status === 'signedOut' || status === 'disabled' || status === 'unpaid') return undefined;
  if (status !== 'idle' && status !== 'syncing') return BANNERS[status];
  return selectSyncProblems(state).length > 0 ? BANNERS.problem : undefined;
}

/** One line about sync, shown only when it needs the player's attention. */
export function SyncBanner(): ReactElement | null {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const banner = useAppSelector(selectBanner);
  if (!banner) return null;
  const { foreground, background } = TONE_COLORS[banner.tone];
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate(banner.route)}
      style={({ pressed }) => [styles.banner, { backgroundColor: pressed ? palette.pressed : palette[background] }]}
    >
      <Icon name={banner.icon} size={20} color={foreground} />
      <AppText variant="caption" maxFontSizeMultiplier={1.5} style={styles.text}>
        {banner.text}
      </AppText>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
