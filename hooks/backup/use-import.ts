import { useState } from 'react';

import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Backup } from '@/store/backup/format';
import { importBackup } from '@/store/backup/import';
import {
  type ImportAction,
  type ImportChoices,
  type ImportPreview,
  selectImportPreview,
  selectNeedsSubscription,
} from '@/store/backup/preview';

interface ImportFlow {
  preview: ImportPreview;
  choices: ImportChoices;
  needsSubscription: boolean;
  status: 'idle' | 'importing' | 'writeFailed';
  chooseAction: (itemKey: string, action: ImportAction) => void;
  /** Opens the Paywall when the tier has no room, and continues if the player subscribes there. */
  startImport: (onImported: () => void) => void;
}

export function useImport(backup: Backup): ImportFlow {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [status, setStatus] = useState<ImportFlow['status']>('idle');
  const preview = useAppSelector((state) => selectImportPreview(state, backup));
  const needsSubscription = useAppSelector((state) => selectNeedsSubscription(state, backup, choices));

  function startImport(onImported: () => void): void {
    setStatus('importing');
    void dispatch(importBackup(backup, choices)).then((outcome) => {
      if (outcome === 'imported') return onImported();
      setStatus(outcome === 'writeFailed' ? outcome : 'idle');
      if (outcome === 'needsSubscription') openPaywall('characters', () => startImport(onImported));
    });
  }

  return {
    preview,
    choices,
    needsSubscription,
    status,
    chooseAction: (itemKey, action) => setChoices({ ...choices, [itemKey]: action }),
    startImport,
  };
}
