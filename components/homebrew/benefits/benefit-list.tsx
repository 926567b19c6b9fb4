import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ActionForm } from '@/components/homebrew/benefits/action-form';
import { AddBenefitSheet } from '@/components/homebrew/benefits/add-benefit-sheet';
import {
  ALL_GROUPS,
  BENEFIT_LABELS,
  EFFECT_GROUPS,
  findEffectTemplate,
} from '@/components/homebrew/benefits/benefit-menu';
import { ChoiceForm } from '@/components/homebrew/benefits/choice-form';
import { EffectForm } from '@/components/homebrew/benefits/effect-form';
import { ResourceForm } from '@/components/homebrew/benefits/resource-form';
import { SpellGrantForm } from '@/components/homebrew/benefits/spell-grant-form';
import { CardListField } from '@/components/homebrew/fields/card-list-field';
import { RemovableRows } from '@/components/homebrew/fields/removable-rows';
import { AppButton } from '@/components/ui/app-button';
import { Column } from '@/components/ui/stack';
import { useDescriptionContext, useEditorSession } from '@/hooks/homebrew/use-editor-session';
import { joinPath, useAppendItem, useSetFormValue } from '@/hooks/homebrew/use-form-field';
import { BENEFIT_TEMPLATES, type BenefitTemplateId } from '@/rules/homebrew/benefit-templates';
import {
  describeAction,
  describeCastingChanges,
  describeChoice,
  describeResource,
  describeSpellGrant,
} from '@/rules/homebrew/describe-benefits';
import { describeEffect } from '@/rules/homebrew/describe-effect';
import type { Effect } from '@/types/effect';
import type { ActionDef, ChoiceDef, ResourceDef, SpellGrant } from '@/types/feature';

function CastingChangeRows({ path }: { path: string }): ReactElement {
  const setFormValue = useSetFormValue();
  const [spellAbility, extraSpellLists, extraCantripCount] = useWatch({
    name: ['spellAbility', 'extraSpellLists', 'extraCantripCount'].map((key) => joinPath(path, key)),
  });
  const rows = describeCastingChanges({ spellAbility, extraSpellLists, extraCantripCount }).map(([key, text]) => ({
    text,
    onRemove: () => setFormValue(joinPath(path, key), undefined),
  }));
  return <RemovableRows rows={rows} />;
}

interface BenefitListProps {
  /** The form path of the object that holds the benefits. Empty for a feat. */
  path: string;
  /** Offers only effects, which is all that an active spell can hold. */
  isEffectsOnly?: boolean;
}

export function BenefitList({ path, isEffectsOnly }: BenefitListProps): ReactElement {
  const { getValues } = useFormContext();
  const { createScopedId } = useEditorSession();
  const context = useDescriptionContext();
  const appendItem = useAppendItem();
  const [openPath, setOpenPath] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const openState = { openPath, onOpen: setOpenPath };

  function addBenefit(templateId: BenefitTemplateId): void {
    const name: string = getValues(joinPath(path, 'name')) ?? '';
    const { listName, item } = BENEFIT_TEMPLATES[templateId]({ id: createScopedId(), name });
    setIsAdding(false);
    setOpenPath(appendItem(joinPath(path, listName), item));
  }

  return (
    <Column gap="sm">
      <CardListField<Effect>
        {...openState}
        path={joinPath(path, 'effects')}
        describeItem={(effect) => ({
          title: describeEffect(effect, context.index),
          icon: BENEFIT_LABELS[findEffectTemplate(effect) ?? 'expertiseChoice'].icon,
        })}
        renderForm={(props) => <EffectForm {...props} />}
      />
      <CardListField<ResourceDef>
        {...openState}
        path={joinPath(path, 'resources')}
        describeItem={(resource) => ({ ...describeResource(resource), icon: BENEFIT_LABELS[resource.kind].icon })}
        renderForm={(props) => <ResourceForm {...props} />}
      />
      <CardListField<ActionDef>
        {...openState}
        path={joinPath(path, 'actions')}
        describeItem={(action) => ({ ...describeAction(action, context), icon: BENEFIT_LABELS.action.icon })}
        renderForm={(props) => <ActionForm {...props} />}
      />
      <CardListField<SpellGrant>
        {...openState}
        path={joinPath(path, 'grantedSpells')}
        describeItem={(grant) => ({ ...describeSpellGrant(grant, context), icon: BENEFIT_LABELS.spell.icon })}
        renderForm={(props) => <SpellGrantForm {...props} />}
      />
      <CardListField<ChoiceDef>
        {...openState}
        path={joinPath(path, 'choices')}
        describeItem={(choice) => ({ ...describeChoice(choice, context), icon: BENEFIT_LABELS.optionChoice.icon })}
        renderForm={(props) => <ChoiceForm {...props} />}
      />
      <CastingChangeRows path={path} />
      <AppButton label="Add a benefit" icon="plus" variant="outlined" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <AddBenefitSheet
          groups={isEffectsOnly ? EFFECT_GROUPS : ALL_GROUPS}
          onPick={addBenefit}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}
