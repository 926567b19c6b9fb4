import type { ReactElement } from 'react';

import { ADAPTATION_NOTICE, FONT_CREDIT, LIBRARIES_BY_LICENSE, SRD_ATTRIBUTION } from '@/components/settings/credits';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { ILLUSTRATION_CREDIT } from '@/data/illustrations/credits';

const CREDITS = [
  { title: 'Rules', paragraphs: [SRD_ATTRIBUTION, ADAPTATION_NOTICE] },
  { title: 'Illustrations', paragraphs: [ILLUSTRATION_CREDIT] },
  { title: 'Fonts and icons', paragraphs: [FONT_CREDIT] },
  {
    title: 'Open-source libraries',
    paragraphs: Object.entries(LIBRARIES_BY_LICENSE).map(([license, names]) => `${license}: ${names.join(', ')}.`),
  },
];

export function LicensesScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Licenses" />}>
      {CREDITS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            <Column gap="md">
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable dataDetectorType="link">
                  {paragraph}
                </AppText>
              ))}
            </Column>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
