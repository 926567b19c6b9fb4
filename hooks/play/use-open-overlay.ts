import { useAppDispatch } from '@/hooks/use-store';
import { openPlayOverlay, type PlayOverlay } from '@/store/play/overlays';

export function useOpenOverlay(): (overlay: PlayOverlay) => void {
  const dispatch = useAppDispatch();
  return (overlay) => void dispatch(openPlayOverlay(overlay));
}

export function useOpenBreakdown(): (valueKey: string) => void {
  const openOverlay = useOpenOverlay();
  return (valueKey) => openOverlay({ kind: 'breakdown', valueKey });
}
