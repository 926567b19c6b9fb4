import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsSelectorPaused } from '@/hooks/use-focused-selector';
import type { OptionKind, PickerParams, PickStatus } from '@/types/routes/builder';

type OpenOptionDetail = (optionId: string, status: PickStatus) => void;

/** Returns a function that opens Option detail with a Pick button, which comes back here and calls `onPick`. */
export function useOptionDetail(kind: OptionKind, onPick: (optionId: string) => void): OpenOptionDetail {
  const navigation = useAppNavigation();
  const route = useRoute();
  const pickedOption = (route.params as PickerParams | undefined)?.pickedOption;
  // While paused, `onPick` would save a stale character over what sync has changed in the meantime.
  const isPaused = useIsSelectorPaused();

  const handlePick = useEffectEvent((optionId: string) => {
    navigation.setParams({ pickedOption: undefined });
    onPick(optionId);
  });
  useEffect(() => {
    if (!isPaused && pickedOption?.kind === kind) handlePick(pickedOption.optionId);
  }, [isPaused, pickedOption, kind]);

  return (optionId, status) =>
    navigation.navigate('OptionDetail', { kind, optionId, picker: { ...status, routeKey: route.key } });
}
