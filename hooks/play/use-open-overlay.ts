import { useAppDispatch } from '@/hooks/use-store';
import { openPlayOverlay, type PlayOverlay } from '@/store/play/overlays';

export function useOpenOverlay(): (overlay: PlayOverlay) => void {
  const dispatch = useAppDispatch();
  return (overlay) => void dispatch(openPlayOverlay(overlay));
}
