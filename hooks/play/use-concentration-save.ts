import { triggerHaptic } from '@/hooks/play/haptics';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useSpell } from '@/hooks/use-content';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { passConcentrationSave, selectConcentrationDc } from '@/store/play/log';
import type { Sheet } from '@/types/sheet';

interface ConcentrationSave {
  /** `undefined` while no save is due. */
  dc?: number;
  spellName: string;
  resolveSave: (isKept: boolean) => void;
}

export function useConcentrationSave(sheet: Sheet): ConcentrationSave {
  const dispatch = useAppDispatch();
  const executeCommand = usePlayCommand(sheet.characterId);
  const dc = useAppSelector((state) => selectConcentrationDc(state, sheet.characterId));
  const spell = useSpell(usePlayState(sheet, ({ concentratingOn }) => concentratingOn ?? ''));

  function resolveSave(isKept: boolean): void {
    if (!isKept) return void executeCommand({ type: 'endConcentration' });
    dispatch(passConcentrationSave(sheet.characterId));
    triggerHaptic();
  }

  return { dc, spellName: spell?.name ?? 'Concentration', resolveSave };
}
