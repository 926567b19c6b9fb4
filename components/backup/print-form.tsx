import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { listCardSpells } from '@/components/backup/print/card-layout';
import { createPrintDocument, type PrintOptions } from '@/components/backup/print/create-document';
import { PrintPreview } from '@/components/backup/print-preview';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { usePdfOutput } from '@/hooks/backup/use-pdf-output';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';
import { formatCount } from '@/utils/format';
import { getDefaultPaperSize } from '@/utils/print/paper';

const KIND_OPTIONS = [
  { value: 'sheet', label: 'Sheet' },
  { value: 'cards', label: 'Spell cards' },
] as const;

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

function createDefaultOptions(): PrintOptions {
  const paperSize = getDefaultPaperSize(Intl.DateTimeFormat().resolvedOptions().locale);
  return { kind: 'sheet', paperSize, includesPictures: true, includesStory: true };
}

function describeDocument({ kind }: PrintOptions, cardCount: number): string {
  if (kind === 'sheet') return 'Every number, feature and spell. Hit points and uses are left blank for a pencil.';
  return `${formatCount(cardCount, 'card')} for cantrips and prepared spells. A long spell gets a wider card to fold.`;
}

interface PrintFormProps {
  character: Character;
  sheet: Sheet;
}

export function PrintForm({ character, sheet }: PrintFormProps): ReactElement {
  const services = useServices();
  const { isWide } = useLayout();
  const isLargeText = useIsLargeText();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = isWide && width > height;
  const content = useAppSelector(selectContent);
  const [options, setOptions] = useState(createDefaultOptions);
  const { activeOutput, sendPdf } = usePdfOutput(() =>
    createPrintDocument(services, { character, sheet, content }, options),
  );
  const cardCount = listCardSpells(sheet).length;
  const isSheet = options.kind === 'sheet';
  const isEmpty = !isSheet && cardCount === 0;
  const isDisabled = activeOutput !== undefined;
  const updateOptions = (changes: Partial<PrintOptions>): void => setOptions({ ...options, ...changes });

  const footer = (
    <Grid columnCount={2} gap="sm">
      <AppButton
        label={isLargeText ? 'Share' : 'Share PDF'}
        accessibilityLabel="Share PDF"
        variant="outlined"
        isCompact
        isDisabled={isDisabled}
        isLoading={activeOutput === 'sharePdf'}
        onPress={() => sendPdf('sharePdf')}
      />
      <AppButton
        label="Print"
        icon="printer-outline"
        isCompact
        isDisabled={isDisabled}
        isLoading={activeOutput === 'printPdf'}
        onPress={() => sendPdf('printPdf')}
      />
    </Grid>
  );

  const kindControl = (
    <SegmentedControl options={KIND_OPTIONS} value={options.kind} onChange={(kind) => updateOptions({ kind })} />
  );

  const preview = isEmpty ? (
    <EmptyState
      icon="cards-outline"
      title="No spells to print"
      message="Each cantrip and prepared spell gets a card. This character has none yet."
      action={{ label: 'Print the sheet', onPress: () => updateOptions({ kind: 'sheet' }) }}
    />
  ) : (
    <Card style={styles.previewCard}>
      <PrintPreview character={character} sheet={sheet} options={options} isBesideOptions={hasTwoColumns} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {describeDocument(options, cardCount)}
      </AppText>
    </Card>
  );

  const optionSections = (
    <>
      <Section title="Paper">
        <SegmentedControl
          options={PAPER_OPTIONS}
          value={options.paperSize}
          onChange={(paperSize) => updateOptions({ paperSize })}
        />
      </Section>
      <Section title="Include">
        <RowGroup>
          <SwitchRow
            title={isSheet ? 'Portrait' : 'Illustrations'}
            subtitle="Turn off to save ink"
            icon="image-outline"
            isOn={options.includesPictures}
            onChange={(includesPictures) => updateOptions({ includesPictures })}
          />
          {isSheet && (
            <SwitchRow
              title="Biography and notes"
              icon="feather"
              isOn={options.includesStory}
              onChange={(includesStory) => updateOptions({ includesStory })}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Print" subtitle={character.name} />}
      footer={!isEmpty && footer}
      isFullWidth={hasTwoColumns}
    >
      {hasTwoColumns ? (
        <Grid columnCount={2} gap="lg">
          {isEmpty ? <Card isFlush>{preview}</Card> : preview}
          <Column gap="lg">
            {kindControl}
            {optionSections}
          </Column>
        </Grid>
      ) : (
        <>
          {kindControl}
          {preview}
          {!isEmpty && optionSections}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewCard: { gap: SPACING.md },
});
