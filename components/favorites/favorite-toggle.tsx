import type { ReactElement } from 'react';

import { IconAction } from '@/components/ui/icon-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsFavorite, toggleFavorite } from '@/store/favorites';
import type { FavoriteKind } from '@/types/record';

interface FavoriteToggleProps {
  kind: FavoriteKind;
  refId: string;
  name: string;
  isOnArt?: boolean;
}

export function FavoriteToggle({ kind, refId, name, isOnArt }: FavoriteToggleProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, kind, refId));
  return (
    <IconAction
      icon={isFavorite ? 'star' : 'star-outline'}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      color={isFavorite ? 'goldText' : 'secondaryText'}
      isOnArt={isOnArt}
      onPress={() => dispatch(toggleFavorite(kind, refId))}
    />
  );
}
