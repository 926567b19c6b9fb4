import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OptionKind, PickerParams, PickStatus } from '@/types/routes/builder';

type OpenOptionDetail = (optionId: string, status: PickStatus) => void;

/** Returns a function that opens Option detail with a Pick button, which comes back here and calls `onPick`. */
export function useOptionDetail(kind: OptionKind, onPick: (optionId: string) => void): OpenOptionDetail {
  const navigation = useAppNavigation();
  const route = useRoute();
  const pickedOption = (route.params as PickerParams | undefined)?.pickedOption;

  const handlePick = useEffectEvent((optionId: string) => {
    navigation.setParams({ pickedOption: undefined });
    onPick(optionId);
  });
  useEffect(() => {
    if (pickedOption?.kind === kind) handlePick(pickedOption.optionId);
  }, [pickedOption, kind]);

  return (optionId, status) =>
    navigation.navigate('OptionDetail', { kind, optionId, picker: { ...status, routeKey: route.key } });
}
