import { CommonActions } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { findOption } from '@/components/options/option-entries';
import { OptionPage } from '@/components/options/option-page';
import { PickButton } from '@/components/options/pick-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ScreenProps } from '@/types/routes';

export function OptionScreen({ route }: ScreenProps<'OptionDetail'>): ReactElement {
  const navigation = useAppNavigation();
  const { kind, optionId, picker } = route.params;
  const option = findOption({ kind, optionId }, useContentIndex());

  function pickOption(): void {
    navigation.dispatch({ ...CommonActions.setParams({ pickedOption: { kind, optionId } }), source: picker?.routeKey });
    navigation.goBack();
  }

  if (!option) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="book-remove-outline"
          title="Not in your library"
          message={`This ${kind} may be homebrew that was deleted, or that is on another device.`}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={upperFirst(kind)} />}
      footer={picker && <PickButton name={option.entry.name} {...picker} onPick={pickOption} />}
    >
      <OptionPage option={option} />
    </Screen>
  );
}
