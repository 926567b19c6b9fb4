import { type ReactElement, useState } from 'react';

import { CreatureRow } from '@/components/creatures/creature-row';
import { StatBlockSheet } from '@/components/creatures/stat-block-sheet';
import { summarizeAction } from '@/components/play/parts/summaries';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getActionBlockReason, summarizeForm } from '@/rules';
import type { SheetAction } from '@/types/sheet';
import type { StatBlock } from '@/types/stat-block';

/** The known forms of a shape-shifting action. One tap pays for the action and takes the form. */
export function FormPickerSheet({
  sheet,
  playState,
  action,
  onClose,
}: OverlayProps & { action: SheetAction }): ReactElement {
  const navigation = useAppNavigation();
  const executeCommand = usePlayCommand(sheet.characterId);
  const [previewedForm, setPreviewedForm] = useState<StatBlock>();
  const { forms = [], definition } = action;
  const blockReason = getActionBlockReason(playState, sheet, action);
  const hasForms = forms.length > 0;

  function takeForm({ id }: StatBlock): void {
    executeCommand({ type: 'performAction', actionId: definition.id, variantId: id });
    onClose();
  }

  function editKnownForms(): void {
    onClose();
    navigation.navigate('Choices', { characterId: sheet.characterId, choiceId: definition.formChoiceId });
  }

  return (
    <>
      <ModalSheet title={definition.name} subtitle={summarizeAction({ sheet, playState }, action)} onClose={onClose}>
        {blockReason && <Notice icon="cancel" tone="danger" title="You cannot shift now" message={blockReason} />}
        {hasForms ? (
          <>
            <RowGroup>
              {forms.map((form) => (
                <CreatureRow
                  key={form.id}
                  statBlock={form}
                  subtitle={summarizeForm(form)}
                  onPreview={setPreviewedForm}
                  control={
                    <AppButton
                      label="Shift"
                      variant="outlined"
                      accessibilityLabel={`Shift into ${form.name}`}
                      isCompact
                      isDisabled={blockReason !== undefined}
                      onPress={() => takeForm(form)}
                    />
                  }
                />
              ))}
            </RowGroup>
            <AppText variant="caption" color="secondaryText" isCentered>
              Tap a name for its stat block. You can swap one form after each Long Rest.
            </AppText>
          </>
        ) : (
          <Notice icon="paw" title="You know no forms yet" message="Choose your Beasts, then come back to shift." />
        )}
        <AppButton
          label={hasForms ? 'Change known forms' : 'Choose forms'}
          variant={hasForms ? 'text' : 'primary'}
          onPress={editKnownForms}
        />
      </ModalSheet>
      {previewedForm && <StatBlockSheet statBlock={previewedForm} isForm onClose={() => setPreviewedForm(undefined)} />}
    </>
  );
}
