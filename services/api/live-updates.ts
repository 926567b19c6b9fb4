import type { ChangeListener } from '@/services/api/types';

/** Opens the server's WebSocket. `token` travels in the first message, so that it is never part of a URL. */
export function openLiveUpdates(baseUrl: string, token: string, { onChange, onClose }: ChangeListener): () => void {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/live`);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
  // The server sends only `ready` and `changed`. A change may precede `ready`, so both call for a pull.
  socket.onmessage = () => onChange();
  socket.onclose = () => onClose();
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
