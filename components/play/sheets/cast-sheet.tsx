import upperFirst from 'lodash/upperFirst';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PaymentRow } from '@/components/play/parts/payment-row';
import { summarizeAmounts, summarizeSpell } from '@/components/play/parts/summaries';
import { VariantPicker } from '@/components/play/parts/variant-picker';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { SpellArt } from '@/components/spells/spell-art';
import { AppText } from '@/components/ui/app-text';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { IconName } from '@/components/ui/icon';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { useEffectSummary } from '@/hooks/play/use-effect-summary';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useSpell } from '@/hooks/use-content';
import {
  getCastBlockReason,
  isCastOnSelfByDefault,
  isCastOnSelfOnly,
  listCastOptions,
  replacesConcentration,
  resolveSpellRolls,
  type SpellPayment,
} from '@/rules';
import type { CastableSpell } from '@/types/sheet';
import { convertToPlainText } from '@/utils/markdown';

const PAYMENT_ICONS: Record<SpellPayment['kind'], IconName> = {
  cantrip: 'infinity',
  slot: 'rhombus',
  pact: 'rhombus-split',
  ritual: 'candle',
  free: 'gift-outline',
};

/** Asks how to pay for a spell. A tap on an option casts, after a question if that would end another concentration. */
export function CastSheet({
  sheet,
  playState,
  castable,
  onClose,
}: OverlayProps & { castable: CastableSpell }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const summarizeEffect = useEffectSummary();
  const { spell } = castable;
  const [targetsSelf, setTargetsSelf] = useState(isCastOnSelfByDefault(spell));
  const [variantId, setVariantId] = useState<string>();
  const [unconfirmedPayment, setUnconfirmedPayment] = useState<SpellPayment>();
  const currentSpellName = useSpell(playState.concentratingOn ?? '')?.name ?? 'your current spell';
  const blockReason = getCastBlockReason(playState, sheet, spell);
  const options = listCastOptions(playState, sheet, castable);
  const canUpcast = options.some(({ slotLevel }) => slotLevel > spell.level);

  function cast(payment: SpellPayment): void {
    executeCommand({ type: 'cast', castableId: castable.id, payment, targetsSelf, variantId });
    onClose();
  }

  return (
    <ModalSheet
      title={spell.name}
      subtitle={summarizeSpell(sheet, castable)}
      leading={<SpellArt imageKey={spell.imageKey} style={styles.art} />}
      onClose={onClose}
    >
      {blockReason && <Notice icon="cancel" tone="danger" title="You cannot cast this now" message={blockReason} />}
      {options.length === 0 && (
        <Notice
          icon="cancel"
          tone="danger"
          title="No way to cast this"
          message="You have no spell slot of a high enough level."
        />
      )}
      {spell.components.isConsumed && (
        <Notice
          icon="bottle-tonic-outline"
          tone="neutral"
          title="Consumes its material"
          message={upperFirst(convertToPlainText(spell.components.material ?? ''))}
        />
      )}
      {canUpcast && spell.higherLevels && (
        <AppText variant="caption" color="secondaryText">
          At higher levels: {convertToPlainText(spell.higherLevels)}
        </AppText>
      )}
      {spell.activeEffect && !isCastOnSelfOnly(spell) && !spell.cannotTargetCaster && (
        <RowGroup>
          <SwitchRow
            title="Apply it to me"
            subtitle={summarizeEffect(spell.activeEffect)}
            isOn={targetsSelf}
            onChange={setTargetsSelf}
          />
        </RowGroup>
      )}
      {targetsSelf && <VariantPicker activeEffect={spell.activeEffect} variantId={variantId} onChange={setVariantId} />}
      {options.length > 0 && (
        <RowGroup>
          {options.map(({ payment, slotLevel, ...option }, index) => (
            <PaymentRow
              key={index}
              {...option}
              icon={PAYMENT_ICONS[payment.kind]}
              outcome={summarizeAmounts(resolveSpellRolls(castable, sheet, slotLevel))}
              onPress={() => (replacesConcentration(playState, spell) ? setUnconfirmedPayment(payment) : cast(payment))}
            />
          ))}
        </RowGroup>
      )}
      {unconfirmedPayment && (
        <ConfirmDialog
          title={`End ${currentSpellName}?`}
          message={`You can concentrate on only one spell. Casting ${spell.name} ends ${currentSpellName}.`}
          confirmLabel="End and cast"
          onConfirm={() => cast(unconfirmedPayment)}
          onCancel={() => setUnconfirmedPayment(undefined)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  art: { width: 48, height: 48, borderRadius: 10, marginRight: SPACING.sm },
});
