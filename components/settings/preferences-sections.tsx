import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { updatePreferences } from '@/store/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesSections(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <>
      <Section title="Theme">
        <SegmentedControl
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => dispatch(updatePreferences({ theme }))}
        />
      </Section>
      <Section title="This device">
        <RowGroup>
          <SwitchRow
            icon="lightbulb-on-outline"
            title="Keep the screen awake"
            subtitle="While Play is open"
            isOn={preferences.keepsScreenAwake}
            onChange={(keepsScreenAwake) => dispatch(updatePreferences({ keepsScreenAwake }))}
          />
          <SwitchRow
            icon="text-search"
            title="Spells in system search"
            subtitle="Find them from your home screen"
            isOn={preferences.indexesSpells}
            onChange={(indexesSpells) => dispatch(updatePreferences({ indexesSpells }))}
          />
        </RowGroup>
      </Section>
    </>
  );
}
