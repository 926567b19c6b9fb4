import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { Sheet } from '@/types/sheet';

const PROFICIENCY_GROUPS: { title: string; targetPrefix: string; icon: IconName }[] = [
  { title: 'Armor', targetPrefix: 'armor.', icon: 'shield-outline' },
  { title: 'Weapons', targetPrefix: 'weapon.', icon: 'sword' },
  { title: 'Tools', targetPrefix: 'tool.', icon: 'hammer-wrench' },
  { title: 'Languages', targetPrefix: 'language.', icon: 'forum-outline' },
];

export function ProficiencySection({ sheet }: { sheet: Sheet }): ReactElement {
  const index = useContentIndex();
  const masteries = sheet.choices
    .filter(({ definition }) => definition.kind === 'weaponMastery')
    .flatMap(({ selectedIds }) => selectedIds.map((itemId) => index.items.get(itemId)))
    .flatMap((item) => (item?.kind === 'weapon' ? `${item.name} (${capitalize(item.mastery)})` : []));
  return (
    <Section title="Proficiencies">
      <RowGroup>
        {PROFICIENCY_GROUPS.map(({ title, targetPrefix, icon }) => {
          const names = sheet.proficiencies
            .filter(({ target }) => target.startsWith(targetPrefix))
            .map(({ name }) => name);
          return <ListRow key={title} icon={icon} title={title} subtitle={names.join(', ') || 'None'} />;
        })}
        {masteries.length > 0 && (
          <ListRow icon="sword-cross" title="Weapon masteries" subtitle={masteries.join(', ')} />
        )}
      </RowGroup>
    </Section>
  );
}
