import { type ReactElement, useEffect } from 'react';

import { BreakdownSheet } from '@/components/breakdown/breakdown-sheet';
import { CompanionHitPointSheet } from '@/components/creatures/companion-hit-point-sheet';
import { CompanionSheet } from '@/components/creatures/companion-sheet';
import { FormPickerSheet } from '@/components/creatures/form-picker-sheet';
import { FormSheet } from '@/components/creatures/form-sheet';
import { SummonSheet } from '@/components/creatures/summon-sheet';
import { ActionInputSheet } from '@/components/play/sheets/action-input-sheet';
import { ActionSheet } from '@/components/play/sheets/action-sheet';
import { AttackSheet } from '@/components/play/sheets/attack-sheet';
import { CastSheet } from '@/components/play/sheets/cast-sheet';
import { ConditionSheet } from '@/components/play/sheets/condition-sheet';
import { CounterSheet } from '@/components/play/sheets/counter-sheet';
import { EffectSheet } from '@/components/play/sheets/effect-sheet';
import { HitPointSheet } from '@/components/play/sheets/hit-point-sheet';
import { LogSheet } from '@/components/play/sheets/log-sheet';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { PoolSheet } from '@/components/play/sheets/pool-sheet';
import { ResourceSheet } from '@/components/play/sheets/resource-sheet';
import { RestSheet } from '@/components/play/sheets/rest-sheet';
import { ConcentrationSaveSheet, DeathSaveSheet } from '@/components/play/sheets/saving-throw-sheets';
import { ActiveSpellSheet, SpellSheet } from '@/components/play/sheets/spell-sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { findAction, findCastable, findCommandOffer, findCompanion, findResource } from '@/rules';
import { closeAllPlayOverlays, closePlayOverlay, type PlayOverlay } from '@/store/play/overlays';
import { selectPlaySnapshot } from '@/store/play/selectors';

/** Renders nothing for a spell, action, attack or resource that the sheet no longer has. */
function renderOverlay(overlay: PlayOverlay, props: OverlayProps): ReactElement | undefined {
  const { sheet } = props;
  switch (overlay.kind) {
    case 'breakdown':
      return (
        <BreakdownSheet
          key={overlay.valueKey}
          characterId={sheet.characterId}
          isInPlay
          valueKey={overlay.valueKey}
          onClose={props.onClose}
        />
      );
    case 'hitPoints':
      return <HitPointSheet {...props} />;
    case 'deathSave':
      return <DeathSaveSheet {...props} />;
    case 'concentrationSave':
      return <ConcentrationSaveSheet {...props} />;
    case 'conditions':
      return <ConditionSheet {...props} />;
    case 'effects':
      return <EffectSheet {...props} />;
    case 'rest':
      return <RestSheet {...props} />;
    case 'log':
      return <LogSheet {...props} />;
    case 'newCounter':
      return <CounterSheet {...props} />;
    case 'form':
      return sheet.form && <FormSheet {...props} form={sheet.form} />;
    case 'summon': {
      const offer = findCommandOffer(props.playState, sheet, overlay.command);
      return offer && <SummonSheet {...props} command={overlay.command} offer={offer} />;
    }
    case 'companion':
    case 'companionHitPoints': {
      const companion = findCompanion(props.playState, sheet, overlay.companionId);
      const Sheet = overlay.kind === 'companion' ? CompanionSheet : CompanionHitPointSheet;
      return companion && <Sheet {...props} companion={companion} />;
    }
    case 'activeSpell':
      return <ActiveSpellSheet {...props} spellId={overlay.spellId} />;
    case 'resource':
    case 'resourceAmount': {
      const resource = findResource(sheet, overlay.resourceId);
      const Sheet = overlay.kind === 'resource' ? ResourceSheet : PoolSheet;
      return resource && <Sheet {...props} resource={resource} />;
    }
    case 'attack': {
      const attack = sheet.attacks.find(({ id }) => id === overlay.attackId);
      return attack && <AttackSheet {...props} attack={attack} isExtraAttack={overlay.isExtraAttack} />;
    }
    case 'cast': {
      const castable = findCastable(sheet, overlay.castableId);
      return castable && <CastSheet {...props} castable={castable} />;
    }
    case 'spell': {
      const castable = findCastable(sheet, overlay.castableId);
      return castable && <SpellSheet {...props} castable={castable} slotLevel={overlay.slotLevel} />;
    }
    case 'actionInput': {
      const action = findAction(sheet, overlay.actionId);
      if (action?.forms) return <FormPickerSheet {...props} action={action} />;
      return action && <ActionInputSheet {...props} action={action} />;
    }
    case 'action': {
      const action = findAction(sheet, overlay.actionId);
      return action && <ActionSheet {...props} action={action} slotLevel={overlay.slotLevel} />;
    }
  }
}

function OpenOverlay({
  characterId,
  overlay,
}: {
  characterId: string;
  overlay: PlayOverlay;
}): ReactElement | undefined {
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector((state) => selectPlaySnapshot(state, characterId));
  return snapshot && renderOverlay(overlay, { ...snapshot, onClose: () => dispatch(closePlayOverlay(overlay.kind)) });
}

/** The sheets that are open above the Play screen. They close when it does. */
export function PlayOverlays({ characterId }: { characterId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const overlays = useAppSelector((state) => state.playOverlays);
  useEffect(() => () => void dispatch(closeAllPlayOverlays()), [dispatch]);
  return (
    <>
      {overlays.map((overlay) => (
        <OpenOverlay key={overlay.kind} characterId={characterId} overlay={overlay} />
      ))}
    </>
  );
}
