import type { Amount } from '@/types/effect';
import type { ActionCost, ActionDef, ResourceDef } from '@/types/feature';
import type { RestKind } from '@/types/game';

export function createCounter(id: string, name: string, max: Amount, refresh: RestKind): ResourceDef {
  return { id, name, kind: 'counter', max, refresh };
}

export function createCost(resource: ResourceDef, amount: number | 'chosen' = 1): ActionCost {
  return { kind: 'resource', resourceId: resource.id, amount };
}

/** Returns an action that pays `cost` for one use of `resource`, offered only while `resource` is empty. */
export function createRestoreAction(id: string, resource: ResourceDef, cost: ActionCost, summary: string): ActionDef {
  return {
    id,
    name: `Restore ${resource.name}`,
    actionType: 'free',
    summary,
    costs: [cost],
    gains: [{ kind: 'resource', resourceId: resource.id, amount: 1 }],
    requiresEmptyResourceId: resource.id,
  };
}
