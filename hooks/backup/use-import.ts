import { useState } from 'react';

import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Backup } from '@/store/backup/format';
import { importBackup, type ImportFailure } from '@/store/backup/import';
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
  isImporting: boolean;
  /** Why the last attempt changed nothing. */
  failure?: ImportFailure;
  chooseAction: (itemKey: string, action: ImportAction) => void;
  /** Opens the Paywall when the tier has no room, and continues if the player subscribes there. */
  startImport: (onImported: () => void) => void;
}

export function useImport(backup: Backup): ImportFlow {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const [choices, setChoices] = useState<ImportChoices>({});
  // Kept during the import, which would otherwise compare the file with the records that it has just saved.
  const [confirmedPreview, setConfirmedPreview] = useState<ImportPreview>();
  const isImporting = confirmedPreview !== undefined;
  const [failure, setFailure] = useState<ImportFailure>();
  const preview = useAppSelector((state) => confirmedPreview ?? selectImportPreview(state, backup));
  const needsSubscription = useAppSelector((state) => !isImporting && selectNeedsSubscription(state, backup, choices));

  async function runImport(onImported: () => void, onUnlocked?: () => void): Promise<void> {
    setConfirmedPreview(preview);
    setFailure(undefined);
    const outcome = await dispatch(importBackup(backup, choices));
    if (outcome === 'imported') return onImported();
    setConfirmedPreview(undefined);
    if (outcome === 'needsSubscription') openPaywall('characters', onUnlocked);
    else setFailure(outcome);
  }

  function startImport(onImported: () => void): void {
    void runImport(onImported, () => void runImport(onImported));
  }

  return {
    preview,
    choices,
    needsSubscription,
    isImporting,
    failure,
    chooseAction: (itemKey, action) => setChoices({ ...choices, [itemKey]: action }),
    startImport,
  };
}
