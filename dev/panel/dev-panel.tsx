import { type ReactElement, useEffect, useState } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FakePlatformStore, FakeStoreState } from '@/dev/fakes/platform-store';
import type { StoredValue } from '@/dev/fakes/stored-value';
import { loadSampleData } from '@/dev/panel/load-sample-data';
import type { DevSettings } from '@/dev/settings';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';

const BEHAVIOR_LABELS: Record<FakeStoreState['behavior'], string> = {
  purchased: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is canceled',
  failed: 'Fails',
  unavailable: 'Store unavailable',
};

export interface DevPanelProps {
  settings: StoredValue<DevSettings>;
  platformStore: FakePlatformStore;
  onNetworkChange: (isOnline: boolean) => void;
}

function useStoredValue<Value>(storedValue: StoredValue<Value>): [Value | undefined, StoredValue<Value>['update']] {
  const [value, setValue] = useState<Value>();
  useEffect(() => void storedValue.read().then(setValue), [storedValue]);
  return [value, (changes) => storedValue.update(changes).then(storedValue.read).then(setValue)];
}

/** A row at the end of Settings that opens the controls of the fakes. */
export function DevPanel({ settings, platformStore, onNetworkChange }: DevPanelProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [devSettings, updateDevSettings] = useStoredValue(settings);
  const [storeState, updateStoreState] = useStoredValue(platformStore.state);
  if (!devSettings || devSettings.isPanelHidden) return null;

  const actions = [
    { title: 'Load sample characters and homebrew', run: () => dispatch(loadSampleData()) },
    { title: 'Grant the monthly plan', run: () => platformStore.grantPlan('monthly') },
    { title: 'Grant the yearly plan', run: () => platformStore.grantPlan('yearly') },
    { title: 'Cancel the subscription', subtitle: 'It runs to its end', run: platformStore.cancelSubscription },
    { title: 'Lapse the subscription', subtitle: 'It ends now', run: platformStore.lapseSubscription },
  ];

  async function runAction({ title, run }: (typeof actions)[number]): Promise<void> {
    await run();
    setIsOpen(false);
    dispatch(showToast(`Done: ${title}`));
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="wrench-outline" title="Developer tools" hasChevron onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <ModalSheet title="Developer tools" subtitle="Not part of a release" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {actions.map((action) => (
              <ListRow
                key={action.title}
                title={action.title}
                subtitle={action.subtitle}
                onPress={() => void runAction(action)}
              />
            ))}
            <SwitchRow
              title="Simulate being offline"
              isOn={devSettings.isOffline}
              onChange={(isOffline) => void updateDevSettings({ isOffline }).then(() => onNetworkChange(!isOffline))}
            />
          </RowGroup>
          <Section title="The next purchase">
            <Row isWrapping>
              {Object.entries(BEHAVIOR_LABELS).map(([behavior, label]) => (
                <AppChip
                  key={behavior}
                  label={label}
                  isSelected={storeState?.behavior === behavior}
                  onPress={() => void updateStoreState({ behavior: behavior as FakeStoreState['behavior'] })}
                />
              ))}
            </Row>
          </Section>
        </ModalSheet>
      )}
    </>
  );
}
