import type { ReactElement } from 'react';

import { IconAction } from '@/components/ui/icon-action';

interface FavoritesFilterActionProps {
  isOn: boolean;
  onToggle: () => void;
}

export function FavoritesFilterAction({ isOn, onToggle }: FavoritesFilterActionProps): ReactElement {
  return (
    <IconAction
      icon={isOn ? 'star' : 'star-outline'}
      label={isOn ? 'Show everything' : 'Show favorites'}
      color={isOn ? 'goldText' : 'text'}
      onPress={onToggle}
    />
  );
}
