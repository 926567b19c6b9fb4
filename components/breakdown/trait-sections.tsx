import capitalize from 'lodash/capitalize';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { ValueRow } from '@/components/breakdown/value-row';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useAppDispatch } from '@/hooks/use-store';
import { openRule } from '@/store/overlays';
import type { Sheet } from '@/types/sheet';

/** Each section lists the computed values whose key matches. A speed or a sense of 0 is left out, except Speed itself. */
const VALUE_SECTIONS = [
  { title: 'Senses', keyPattern: /^(passive|sense)\./ },
  { title: 'Speeds', keyPattern: /^speed\./ },
  { title: 'DCs and bonuses', keyPattern: /^(proficiency$|save\.dc\.|spell\.attack\.|feature\.dc\.)/ },
];

function listValueKeys({ computedValues }: Sheet, keyPattern: RegExp): string[] {
  return Object.keys(computedValues).filter((key) => {
    const { format, total } = computedValues[key];
    return keyPattern.test(key) && (format !== 'feet' || total > 0 || key === 'speed.walk');
  });
}

function formatSources(sheet: Sheet, valueKey: string): string {
  const appliedTerms = sheet.computedValues[valueKey].terms.filter(
    ({ isApplied, sourceLabel }) => isApplied && sourceLabel !== 'Base',
  );
  return uniq(appliedTerms.map(({ sourceLabel }) => sourceLabel)).join(', ');
}

function DefenseSection({ sheet }: { sheet: Sheet }): ReactElement | null {
  const dispatch = useAppDispatch();
  const groups = groupBy(sheet.defenses, ({ kind, sourceLabel, circumstance }) =>
    joinFacts([kind, sourceLabel, circumstance]),
  );
  if (sheet.defenses.length === 0) return null;
  return (
    <Section title="Defenses">
      <RowGroup>
        {Object.entries(groups).map(([groupKey, defenses]) => {
          const [{ kind, sourceLabel, circumstance }] = defenses;
          const targets = defenses.map(({ target }) => (target === 'all' ? 'all damage' : capitalize(target)));
          return (
            <ListRow
              key={groupKey}
              icon="shield-outline"
              title={`${capitalize(kind)} to ${targets.join(', ')}`}
              subtitle={joinFacts([sourceLabel, circumstance])}
              onPress={() => dispatch(openRule(kind))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function TraitSections({ sheet, onOpenValue }: ValueSourceProps): ReactElement {
  return (
    <>
      <DefenseSection sheet={sheet} />
      {VALUE_SECTIONS.map(({ title, keyPattern }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {listValueKeys(sheet, keyPattern).map((valueKey) => (
              <ValueRow
                key={valueKey}
                sheet={sheet}
                onOpenValue={onOpenValue}
                valueKey={valueKey}
                subtitle={formatSources(sheet, valueKey)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
