import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from '@/hooks/use-app-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, Android's back button and the iOS swipe call `onBack` instead of leaving the screen. */
export function useStepBack(onBack: () => void, isEnabled: boolean): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
