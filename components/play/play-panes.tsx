import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbilityGrid } from '@/components/breakdown/ability-grid';
import { SaveSection } from '@/components/breakdown/save-section';
import { SkillSection } from '@/components/breakdown/skill-section';
import { TraitSections } from '@/components/breakdown/trait-sections';
import { CompanionSection } from '@/components/creatures/companion-section';
import { FormCard } from '@/components/creatures/form-card';
import { HitPointBar } from '@/components/play/combat/hit-point-bar';
import { KeyNumbers } from '@/components/play/combat/key-numbers';
import { LifeStatusCard } from '@/components/play/combat/life-status-card';
import { ResourceSection } from '@/components/play/combat/resource-section';
import { StatusChips } from '@/components/play/combat/status-chips';
import { TurnOptions } from '@/components/play/combat/turn-options';
import { ScrollColumn } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SplitView } from '@/components/ui/split-view';
import { Column } from '@/components/ui/stack';
import { Staggered } from '@/components/ui/staggered';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useOpenBreakdown } from '@/hooks/play/use-open-overlay';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import type { TurnFilter } from '@/rules';
import type { Sheet } from '@/types/sheet';

const VIEW_OPTIONS = [
  { value: 'combat', label: 'Combat' },
  { value: 'overview', label: 'Overview' },
] as const;

const MAX_FIRST_PANE_WIDTH = 480;

type PlayView = (typeof VIEW_OPTIONS)[number]['value'];

interface PaneProps {
  view: PlayView;
  combat: ReactNode;
  overview: ReactNode;
}

/** Combat stays mounted under Overview, so checking a save does not lose the player's place in the spell list. */
function Pane({ view, combat, overview }: PaneProps): ReactElement {
  const isCombat = view === 'combat';
  return (
    <Column isFlexible>
      <View aria-hidden={!isCombat} style={[StyleSheet.absoluteFill, !isCombat && styles.hidden]}>
        <ScrollColumn>{combat}</ScrollColumn>
      </View>
      {!isCombat && <ScrollColumn>{overview}</ScrollColumn>}
    </Column>
  );
}

/** Combat or Overview under the Hit Points, which never scroll away. A wide window has two panes. */
export function PlayPanes({ sheet }: { sheet: Sheet }): ReactElement {
  const { isWide, isShort, contentWidth } = useLayout();
  const isLargeText = useIsLargeText();
  const pinsViewControl = !isShort && !isLargeText;
  const [view, setView] = useState<PlayView>('combat');
  const [filter, setFilter] = useState<TurnFilter>('all');
  const lifeStatus = usePlayState(sheet, (playState) => playState.lifeStatus);
  const formId = sheet.form?.statBlock.id;
  const valueSource = { sheet, onOpenValue: useOpenBreakdown() };

  const viewControl = <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />;
  const turnOptions = <TurnOptions sheet={sheet} filter={filter} onFilterChange={setFilter} />;
  const skills = <SkillSection {...valueSource} />;
  const renderSummary = (chips?: ReactNode): ReactElement => (
    <Column gap="md" style={styles.summary}>
      {!pinsViewControl && viewControl}
      <LifeStatusCard sheet={sheet} />
      <FormCard sheet={sheet} />
      <KeyNumbers sheet={sheet} />
      {chips}
    </Column>
  );
  const combat = (
    <Staggered>
      {renderSummary(<StatusChips sheet={sheet} />)}
      <CompanionSection sheet={sheet} />
      <ResourceSection sheet={sheet} />
      {!isWide && turnOptions}
    </Staggered>
  );
  const overview = (
    <Staggered>
      {renderSummary()}
      <SaveSection {...valueSource} />
      <Section title="Abilities">
        <AbilityGrid {...valueSource} />
      </Section>
      {!isWide && skills}
      <TraitSections {...valueSource} />
    </Staggered>
  );

  return (
    <SplitView
      listWidth={Math.min(MAX_FIRST_PANE_WIDTH, contentWidth / 2)}
      detail={isWide && <Pane key={formId} view={view} combat={turnOptions} overview={skills} />}
    >
      <Column gap="sm" style={[styles.pinned, isWide && styles.widePinned]}>
        {pinsViewControl && viewControl}
        <HitPointBar sheet={sheet} />
      </Column>
      {/* A change of life status or form returns to the top, where its card is. */}
      <Pane key={`${lifeStatus}/${formId}`} view={view} combat={combat} overview={overview} />
    </SplitView>
  );
}

const styles = StyleSheet.create({
  pinned: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  widePinned: { paddingTop: SPACING.sm },
  summary: { marginTop: -SPACING.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
