export type PaywallReason = 'characters' | 'homebrew' | 'sync';

export type AccountRoutes = {
  Settings: undefined;
  Paywall: { reason: PaywallReason };
  SignIn: undefined;
  ReplacedVersions: undefined;
  UnreadableData: undefined;
  Licenses: undefined;
};
