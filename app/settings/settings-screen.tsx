import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AboutSection } from '@/components/settings/about-section';
import { AccountSection } from '@/components/settings/account-section';
import { DataSection } from '@/components/settings/data-section';
import { PreferencesSections } from '@/components/settings/preferences-sections';
import { SubscriptionCard } from '@/components/settings/subscription-card';
import { SyncSection } from '@/components/settings/sync-section';
import { Deferred } from '@/components/ui/deferred';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useLayout } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';

export function SettingsScreen(): ReactElement {
  const { isWide } = useLayout();
  const { SettingsFooter } = useServices();
  return (
    <Screen header={<ScreenHeader title="Settings" />} isFullWidth={isWide}>
      <Column gap="xl" style={isWide && styles.twoColumns}>
        <Column gap="xl" isFlexible={isWide}>
          <SubscriptionCard />
          <SyncSection />
          <AccountSection />
        </Column>
        <Column gap="xl" isFlexible={isWide}>
          <PreferencesSections />
          <Deferred>
            <DataSection />
            <AboutSection />
            {SettingsFooter && <SettingsFooter />}
          </Deferred>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  twoColumns: { flexDirection: 'row', width: '100%', maxWidth: 1080, alignSelf: 'center' },
});
