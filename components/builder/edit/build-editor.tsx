import upperFirst from 'lodash/upperFirst';
import { type ReactElement, useState } from 'react';

import { LevelHistory } from '@/components/builder/edit/level-history';
import { ReviewScreen } from '@/components/builder/edit/review-screen';
import { TwoColumns } from '@/components/builder/two-columns';
import { OpenChoicesNotice } from '@/components/choices/open-choices-notice';
import { Deferred } from '@/components/ui/deferred';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { ABILITIES } from '@/constants/game';
import { useStepBack } from '@/hooks/builder/use-step-back';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { removeLastLevel } from '@/rules';
import { storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { showToast } from '@/store/overlays';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';

interface BuildEditorProps {
  character: Character;
  sheet: Sheet;
}

/** Every past decision of a character, each one tap from its editor. */
export function BuildEditor({ character, sheet }: BuildEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const content = useAppSelector(selectContent);
  const [review, setReview] = useState<'levelDown' | 'tableRule'>();
  useStepBack(() => setReview(undefined), review !== undefined);
  const { id: characterId, roundsHalfCastersDown } = character;
  const scores = ABILITIES.map(
    (ability) => `${upperFirst(ability)}\u00A0${sheet.computedValues[`ability.${ability}`].total}`,
  );
  const openDecision = (kind: 'species' | 'background' | 'scores'): void =>
    navigation.navigate('ChangeDecision', { characterId, target: { kind } });

  if (review) {
    const isLevelDown = review === 'levelDown';
    const after = isLevelDown
      ? removeLastLevel(character, content)
      : { ...character, roundsHalfCastersDown: !roundsHalfCastersDown };
    return (
      <ReviewScreen
        title={isLevelDown ? `Back to level ${after.levels.length}` : undefined}
        before={character}
        after={after}
        confirmLabel={isLevelDown ? `Remove level ${sheet.level}` : undefined}
        isDestructive={isLevelDown}
        onConfirm={() => {
          setReview(undefined);
          dispatch(storeCharacter(after));
          dispatch(showToast('Change saved.'));
        }}
        onCancel={() => setReview(undefined)}
      />
    );
  }

  const basics = (
    <>
      <OpenChoicesNotice sheet={sheet} />
      {sheet.multiclassWarnings.map((warning) => (
        <Notice key={warning} icon="alert-outline" tone="danger" title={warning} />
      ))}
      <Section title="Origin and scores">
        <RowGroup>
          <ListRow
            icon="account-outline"
            title="Species"
            subtitle={sheet.species?.name ?? 'Missing'}
            hasChevron
            onPress={() => openDecision('species')}
          />
          <ListRow
            icon="script-text-outline"
            title="Background"
            subtitle={sheet.background?.name ?? 'Missing'}
            hasChevron
            onPress={() => openDecision('background')}
          />
          <ListRow
            icon="arm-flex-outline"
            title="Ability scores"
            subtitle={scores.join(' · ')}
            hasChevron
            onPress={() => openDecision('scores')}
          />
        </RowGroup>
      </Section>
      <Section title="Levels and table rules">
        <RowGroup>
          <ListRow
            icon="stairs-down"
            title="Level down"
            subtitle={
              sheet.level > 1
                ? `Remove level ${sheet.level} and the choices that it brought.`
                : 'Level 1 is the lowest.'
            }
            isDisabled={sheet.level <= 1}
            onPress={() => setReview('levelDown')}
          />
          <SwitchRow
            icon="fraction-one-half"
            title="Round half casters down"
            subtitle="For multiclass spell slots, half of your Paladin and Ranger levels rounds down instead of up."
            isOn={roundsHalfCastersDown}
            onChange={() => setReview('tableRule')}
          />
        </RowGroup>
      </Section>
    </>
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Edit build" subtitle={character.name} />}>
      <TwoColumns
        primary={basics}
        secondary={
          <Deferred>
            <LevelHistory character={character} sheet={sheet} />
          </Deferred>
        }
      />
    </Screen>
  );
}
