import { LicensesScreen } from '@/app/settings/licenses-screen';
import { PaywallScreen } from '@/app/settings/paywall-screen';
import { ReplacedVersionsScreen } from '@/app/settings/replaced-versions-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { SignInScreen } from '@/app/settings/sign-in-screen';
import { UnreadableDataScreen } from '@/app/settings/unreadable-data-screen';
import type { ScreenGetters } from '@/types/routes';
import type { AccountRoutes } from '@/types/routes/account';

export const accountScreens: ScreenGetters<keyof AccountRoutes> = {
  Settings: () => SettingsScreen,
  Paywall: () => PaywallScreen,
  SignIn: () => SignInScreen,
  ReplacedVersions: () => ReplacedVersionsScreen,
  UnreadableData: () => UnreadableDataScreen,
  Licenses: () => LicensesScreen,
};
