import type { PlaySnapshot } from '@/rules';

export interface OverlayProps extends PlaySnapshot {
  onClose: () => void;
}
