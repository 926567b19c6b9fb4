import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HitPointBar } from '@/components/play/combat/hit-point-bar';
import { KeyNumbers } from '@/components/play/combat/key-numbers';
import { LifeStatusCard } from '@/components/play/combat/life-status-card';
import { ResourceSection } from '@/components/play/combat/resource-section';
import { StatusChips } from '@/components/play/combat/status-chips';
import { TurnOptions } from '@/components/play/combat/turn-options';
import { AbilityGrid } from '@/components/breakdown/ability-grid';
import { SaveSection } from '@/components/breakdown/save-section';
import { SkillSection } from '@/components/breakdown/skill-section';
import { TraitSections } from '@/components/breakdown/trait-sections';
import { ScrollColumn } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SplitView } from '@/components/ui/split-view';
import { Column } from '@/components/ui/stack';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useOpenBreakdown } from '@/hooks/play/use-open-overlay';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useLayout } from '@/hooks/use-layout';
import type { TurnFilter } from '@/rules';
import type { Sheet } from '@/types/sheet';

const VIEW_OPTIONS = [
  { value: 'combat', label: 'Combat' },
  { value: 'overview', label: 'Overview' },
] as const;

const MAX_FIRST_PANE_WIDTH = 480;

type PlayView = (typeof VIEW_OPTIONS)[number]['value'];

/** Combat or Overview under the Hit Points, which never scroll away. A wide window has two panes. */
export function PlayPanes({ sheet }: { sheet: Sheet }): ReactElement {
  const { isWide, isShort, contentWidth } = useLayout();
  const [view, setView] = useState<PlayView>('combat');
  const [filter, setFilter] = useState<TurnFilter>('all');
  const isDown = usePlayState(sheet, ({ hp }) => hp === 0);
  const valueSource = { sheet, onOpenValue: useOpenBreakdown() };
  const isCombat = view === 'combat';
  const viewControl = <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />;
  const secondPane = isCombat ? (
    <TurnOptions sheet={sheet} filter={filter} onFilterChange={setFilter} />
  ) : (
    <SkillSection {...valueSource} />
  );

  return (
    <SplitView
      listWidth={Math.min(MAX_FIRST_PANE_WIDTH, contentWidth / 2)}
      detail={isWide && <ScrollColumn key={view}>{secondPane}</ScrollColumn>}
    >
      <Column gap="sm" style={styles.pinned}>
        {!isShort && viewControl}
        <HitPointBar sheet={sheet} />
      </Column>
      {/* Dropping to 0 HP returns to the top, where the death saves are. */}
      <ScrollColumn key={`${view}-${isDown}`}>
        {isShort && viewControl}
        <Column gap="md" style={styles.summary}>
          <LifeStatusCard sheet={sheet} />
          <KeyNumbers sheet={sheet} />
          {isCombat && <StatusChips sheet={sheet} />}
        </Column>
        {isCombat ? (
          <ResourceSection sheet={sheet} />
        ) : (
          <>
            <Section title="Abilities">
              <AbilityGrid {...valueSource} />
            </Section>
            <SaveSection {...valueSource} />
          </>
        )}
        {!isWide && secondPane}
        {!isCombat && <TraitSections {...valueSource} />}
      </ScrollColumn>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  pinned: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  summary: { marginTop: -SPACING.sm },
});
