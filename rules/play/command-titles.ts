import capitalize from 'lodash/capitalize';

import { findAction } from '@/rules/play/actions';
import { findCastable, getPaymentLevel } from '@/rules/play/casting';
import type { PlayCommand } from '@/rules/play/commands';
import type { DeathSaveOutcome } from '@/rules/play/death-saves';
import { getDamageTaken } from '@/rules/play/defenses';
import { findResource } from '@/rules/play/resources';
import { getSlotName } from '@/rules/play/slots';
import type { Sheet } from '@/types/sheet';

const DEATH_SAVE_TITLES: Record<DeathSaveOutcome, string> = {
  success: 'Made a death save',
  failure: 'Failed a death save',
  natural20: 'Natural 20 on a death save',
  natural1: 'Natural 1 on a death save',
};

function getEffectName(sheet: Sheet, effectId: string): string {
  return sheet.activeEffects.find(({ id }) => id === effectId)?.name ?? 'an effect';
}

function getDeltaVerb(delta: number): string {
  return delta < 0 ? 'Spent' : 'Regained';
}

/** The log's line for a command that was applied, in the player's words. */
export function getCommandTitle(command: PlayCommand, previousSheet: Sheet, nextSheet: Sheet): string {
  switch (command.type) {
    case 'damage': {
      const damageTaken = getDamageTaken(previousSheet, command.amount, command.damageType);
      return `Took ${damageTaken} ${command.damageType ? `${capitalize(command.damageType)} ` : ''}damage`;
    }
    case 'heal':
      return `Healed ${command.amount}`;
    case 'setTemporaryHp':
      return command.amount === 0 ? 'Cleared Temporary HP' : `Gained ${command.amount} Temporary HP`;
    case 'deathSave':
      return DEATH_SAVE_TITLES[command.outcome];
    case 'setDeathSaveCount':
      return 'Marked a death save';
    case 'stabilize':
      return 'Stabilized';
    case 'revive':
      return 'Returned to life';
    case 'endConcentration':
      return 'Ended Concentration';
    case 'addCondition':
      return `Became ${capitalize(command.conditionId)}`;
    case 'removeCondition':
      return `No longer ${capitalize(command.conditionId)}`;
    case 'setExhaustion':
      return `Exhaustion level ${command.level}`;
    case 'setInspiration':
      return command.hasInspiration ? 'Gained Heroic Inspiration' : 'Spent Heroic Inspiration';
    case 'startEffect':
      return `Started ${getEffectName(nextSheet, command.effect.id)}`;
    case 'endEffect':
      return `Ended ${getEffectName(previousSheet, command.effectId)}`;
    case 'startTurn':
      return 'Started a turn';
    case 'adjustSlots': {
      const level = getPaymentLevel(nextSheet, command.slot) ?? 0;
      return `${getDeltaVerb(command.delta)} a ${getSlotName({ slot: command.slot, level }).toLowerCase()}`;
    }
    case 'adjustResource': {
      const resourceName = findResource(previousSheet, command.resourceId)?.name;
      return `${getDeltaVerb(command.delta)} ${Math.abs(command.delta)} ${resourceName}`;
    }
    case 'cast':
      return `Cast ${findCastable(previousSheet, command.castableId)?.spell.name}`;
    case 'performAction':
      return `Used ${findAction(previousSheet, command.actionId)?.definition.name}`;
    case 'shortRest':
      return 'Finished a Short Rest';
    case 'longRest':
      return 'Finished a Long Rest';
    case 'damageCompanion':
      return 'Damaged a companion';
    case 'healCompanion':
      return 'Healed a companion';
    case 'dismissCompanion':
      return 'Dismissed a companion';
  }
}
