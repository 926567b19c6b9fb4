import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ADAPTATION_NOTICE, FONT_CREDIT, LIBRARIES_BY_LICENSE, SRD_ATTRIBUTION } from '@/components/settings/credits';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { ILLUSTRATION_CREDIT } from '@/data/illustrations/credits';
import { useOpenLink } from '@/hooks/account/use-open-link';

const CREDITS = [
  {
    title: 'Rules',
    paragraphs: [SRD_ATTRIBUTION, ADAPTATION_NOTICE],
    license: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/legalcode' },
  },
  {
    title: 'Illustrations',
    paragraphs: [ILLUSTRATION_CREDIT],
    license: { name: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' },
  },
  {
    title: 'Fonts and icons',
    paragraphs: [FONT_CREDIT],
    license: { name: 'Open Font', url: 'https://openfontlicense.org' },
  },
  {
    title: 'Open-source libraries',
    paragraphs: Object.entries(LIBRARIES_BY_LICENSE).map(([license, names]) => `${license}: ${names.join(', ')}.`),
    license: { name: 'MIT', url: 'https://opensource.org/license/mit' },
  },
];

export function LicensesScreen(): ReactElement {
  const openLink = useOpenLink();
  return (
    <Screen header={<ScreenHeader title="Licenses" />}>
      {CREDITS.map(({ title, paragraphs, license }) => (
        <Section key={title} title={title}>
          <RowGroup>
            <Column gap="md" style={styles.text}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} variant="caption" selectable>
                  {paragraph}
                </AppText>
              ))}
            </Column>
            <ListRow
              role="link"
              icon="open-in-new"
              title={`Read the ${license.name} license`}
              onPress={() => openLink(license.url)}
            />
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.md },
});
