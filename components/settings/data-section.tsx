import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { formatCount } from '@/utils/format';

export function DataSection(): ReactElement {
  const navigation = useAppNavigation();
  const unreadableCount = useAppSelector((state) => state.storageStatus.unreadableValues.length);
  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          icon="archive-arrow-down-outline"
          title="Backup and import"
          subtitle="Save everything to a file, or bring a file in"
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        {unreadableCount > 0 && (
          <ListRow
            icon="database-alert-outline"
            title="Unreadable data"
            subtitle={`${formatCount(unreadableCount, 'saved item')} couldn't be opened`}
            color="danger"
            hasChevron
            onPress={() => navigation.navigate('UnreadableData')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
