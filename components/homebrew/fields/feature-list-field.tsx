import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';

import { FieldError } from '@/components/homebrew/fields/field-frame';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Column } from '@/components/ui/stack';
import { useDescriptionContext, useEditorSession } from '@/hooks/homebrew/use-editor-session';
import { joinPath, useAppendItem, useFieldError, useFormField } from '@/hooks/homebrew/use-form-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { describeBenefits } from '@/rules/homebrew/describe-benefits';
import { MAX_FEATURE_COUNT, MAX_OPTION_COUNT } from '@/rules/homebrew/limits';
import { SUBCLASS_LEVEL } from '@/rules/homebrew/third-casting';
import type { ChoiceOptionDef } from '@/types/feature';
import type { FeatureNoun } from '@/types/routes/homebrew';

type FeatureOrOption = ChoiceOptionDef & { level?: number };

const FIRST_LEVELS = { feature: SUBCLASS_LEVEL, trait: 1, option: undefined };

interface FeatureRowProps {
  path: string;
  noun: FeatureNoun;
  feature: FeatureOrOption;
  onRemove: () => void;
}

function FeatureRow({ path, noun, feature, onRemove }: FeatureRowProps): ReactElement {
  const navigation = useAppNavigation();
  const error = useFieldError(path);
  const benefitTitles = describeBenefits(feature, useDescriptionContext()).map(({ title }) => title);
  const name = feature.name.trim() || `Unnamed ${noun}`;
  const subtitle = error ?? (benefitTitles.join(' · ') || 'Text only');
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      color={error ? 'danger' : undefined}
      aria-label={[`Edit ${name}`, feature.level && `level ${feature.level}`, subtitle].filter(Boolean).join(', ')}
      leading={feature.level !== undefined && <HexagonBadge text={String(feature.level)} width={40} />}
      accessory={
        <IconAction icon="trash-can-outline" label={`Remove ${name}`} color="secondaryText" onPress={onRemove} />
      }
      onPress={() => navigation.push('HomebrewFeatureForm', { path, noun })}
    />
  );
}

/** The features, traits or options in the list at `path`. Each is edited on a page of its own. */
export function FeatureListField({ path, noun }: { path: string; noun: FeatureNoun }): ReactElement {
  const navigation = useAppNavigation();
  const appendItem = useAppendItem();
  const { createScopedId } = useEditorSession();
  const [storedFeatures, setFeatures] = useFormField<FeatureOrOption[] | undefined>(path);
  const error = useFieldError(path);
  const [removedFeature, setRemovedFeature] = useState<FeatureOrOption>();
  const features = storedFeatures ?? [];
  const maxCount = noun === 'option' ? MAX_OPTION_COUNT : MAX_FEATURE_COUNT;

  function addFeature(): void {
    const level = features.at(-1)?.level ?? FIRST_LEVELS[noun];
    const featurePath = appendItem(path, { id: createScopedId(), name: '', text: '', level });
    navigation.push('HomebrewFeatureForm', { path: featurePath, noun });
  }

  function removeFeature({ id }: FeatureOrOption): void {
    setRemovedFeature(undefined);
    setFeatures(features.filter((feature) => feature.id !== id));
  }

  return (
    <Column gap="sm">
      {features.length > 0 ? (
        <RowGroup>
          {sortBy(features, 'level').map((feature) => (
            <FeatureRow
              key={feature.id}
              path={joinPath(path, features.indexOf(feature))}
              noun={noun}
              feature={feature}
              onRemove={() => (feature.name || feature.text ? setRemovedFeature(feature) : removeFeature(feature))}
            />
          ))}
        </RowGroup>
      ) : (
        <FieldError message={error} />
      )}
      <AppButton
        label={features.length < maxCount ? `Add ${noun}` : `At most ${maxCount} ${noun}s`}
        icon="plus"
        variant="outlined"
        isDisabled={features.length >= maxCount}
        onPress={addFeature}
      />
      {removedFeature && (
        <ConfirmDialog
          title={`Remove ${removedFeature.name || `this ${noun}`}?`}
          message="Its text and its benefits are removed with it."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeFeature(removedFeature)}
          onCancel={() => setRemovedFeature(undefined)}
        />
      )}
    </Column>
  );
}
