import { useEffect, useEffectEvent, useState } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';

/**
 * The selection of a list whose detail sits beside it in a wide window, and opens through `openDetail` in a narrow one.
 * When the window narrows, the selected detail opens as a screen, so that it stays in view.
 */
export function useDetailSelection(openDetail: (id: string) => void): [string | undefined, (id: string) => void] {
  const { isWide } = useLayout();
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string>();

  const openSelectedDetail = useEffectEvent(() => {
    if (selectedId !== undefined && navigation.isFocused()) openDetail(selectedId);
  });
  useEffect(() => {
    if (!isWide) openSelectedDetail();
  }, [isWide]);

  return [selectedId, isWide ? setSelectedId : openDetail];
}
