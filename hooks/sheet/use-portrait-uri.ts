import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectPortraitRevision } from '@/store/sync/portraits-status';

/** Returns `undefined` while the portrait loads, and while this device does not have it or cannot read it. */
export function usePortraitUri(portraitId: string | undefined): string | undefined {
  const { portraits } = useServices();
  const revision = useAppSelector(selectPortraitRevision);
  const [loaded, setLoaded] = useState<{ portraitId: string; uri: string }>();
  const uri = loaded?.portraitId === portraitId ? loaded?.uri : undefined;

  useEffect(() => {
    if (portraitId === undefined || uri !== undefined) return;
    let isCurrent = true;
    void portraits
      .read(portraitId)
      .catch(() => undefined)
      .then((jpegBase64) => {
        if (isCurrent && jpegBase64) setLoaded({ portraitId, uri: `data:image/jpeg;base64,${jpegBase64}` });
      });
    return () => {
      isCurrent = false;
    };
  }, [portraits, portraitId, revision, uri]);

  return uri;
}
