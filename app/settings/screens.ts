import { PaywallScreen } from '@/app/settings/paywall-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import type { ScreenGetters } from '@/types/routes';
import type { AccountRoutes } from '@/types/routes/account';

export const accountScreens: ScreenGetters<keyof AccountRoutes> = {
  Settings: () => SettingsScreen,
  Paywall: () => PaywallScreen,
};
