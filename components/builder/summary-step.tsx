import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DraftNameField } from '@/components/builder/draft-name-field';
import type { EditorProps } from '@/components/builder/editor-props';
import { PackagePicker } from '@/components/builder/package-picker';
import { ResultingNumbers } from '@/components/builder/resulting-numbers';
import { TwoColumns } from '@/components/builder/two-columns';
import { OpenChoicesNotice } from '@/components/choices/open-choices-notice';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { RADIUS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { deriveSheet, getContentIndex, setStartingClass } from '@/rules';
import { updateBuilderState } from '@/store/builder/draft-edits';
import { selectContent } from '@/store/content';

interface SummaryStepProps extends EditorProps {
  nameError?: string;
}

export function SummaryStep({ character: draft, nameError, onChange }: SummaryStepProps): ReactElement {
  const content = useAppSelector(selectContent);
  const startingClass = getContentIndex(content).classes.get(draft.levels[0]?.classId);
  const sheet = deriveSheet(draft, content);
  const { species, background } = sheet;

  const identity = (
    <>
      <DraftNameField characterId={draft.id} error={nameError} />
      {startingClass && (
        <RowGroup>
          <ListRow
            leading={<Emblem id={startingClass.id} style={styles.emblem} />}
            title={[species?.name, startingClass.name].filter(Boolean).join(' ')}
            subtitle={background && `${background.name} background`}
          />
          <ListRow
            title="Starting level"
            subtitle="To multiclass, use Level up after saving."
            accessory={
              <Stepper
                label="starting level"
                value={draft.levels.length}
                min={1}
                max={MAX_CHARACTER_LEVEL}
                onChange={(level) => onChange(setStartingClass(draft, startingClass.id, level))}
              />
            }
          />
        </RowGroup>
      )}
      <ResultingNumbers character={draft} />
      {startingClass && (
        <OpenChoicesNotice sheet={sheet} message="Skills, languages and the like. Make them now, or after you save." />
      )}
    </>
  );
  const equipment = (
    <>
      <PackagePicker
        owner={startingClass}
        selectedId={draft.builder?.classPackageId}
        onSelect={(classPackageId) => onChange(updateBuilderState(draft, { classPackageId }))}
      />
      <PackagePicker
        owner={background}
        selectedId={draft.builder?.backgroundPackageId}
        onSelect={(backgroundPackageId) => onChange(updateBuilderState(draft, { backgroundPackageId }))}
      />
    </>
  );
  return <TwoColumns primary={identity} secondary={equipment} />;
}

const styles = StyleSheet.create({
  emblem: { width: 56, height: 56, borderRadius: RADIUS.control },
});
