import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useOpenLink } from '@/hooks/account/use-open-link';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';

export function AboutSection(): ReactElement {
  const { api } = useServices();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="license"
          title="Licenses and attribution"
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          role="link"
          icon="file-document-outline"
          title="Terms of use"
          hasChevron
          onPress={() => openLink(api.getPageUrl('terms'))}
        />
        <ListRow
          role="link"
          icon="shield-lock-outline"
          title="Privacy policy"
          hasChevron
          onPress={() => openLink(api.getPageUrl('privacy'))}
        />
        <ListRow
          icon="information-outline"
          title="Version"
          trailing={<AppText color="secondaryText">{Constants.expoConfig?.version}</AppText>}
        />
      </RowGroup>
    </Section>
  );
}
