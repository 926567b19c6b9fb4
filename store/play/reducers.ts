import { playLogReducer } from '@/store/play/log';
import { playOverlaysReducer } from '@/store/play/overlays';

export const playReducers = { playLog: playLogReducer, playOverlays: playOverlaysReducer };
