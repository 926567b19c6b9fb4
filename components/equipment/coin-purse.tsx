import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CoinForm } from '@/components/equipment/coin-form';
import { formatCoinCount } from '@/components/equipment/item-format';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { COIN_KINDS } from '@/constants/game';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { setCoinCount } from '@/store/sheet/inventory';
import type { CharacterView } from '@/store/sheet/selectors';
import type { CoinKind } from '@/types/game';

const COIN_NAMES: Record<CoinKind, string> = { cp: 'Copper', sp: 'Silver', ep: 'Electrum', gp: 'Gold', pp: 'Platinum' };
const COIN_KINDS_BY_VALUE = [...COIN_KINDS].reverse();
/** With a larger count, five tiles do not fit across a phone, and they form rows of three and two. */
const MAX_SINGLE_ROW_COUNT = 999;

export function CoinPurse({ view: { character, isReadOnly } }: { view: CharacterView }): ReactElement {
  const dispatch = useAppDispatch();
  const [openKind, setOpenKind] = useState<CoinKind>();
  const { coins } = character;
  const hasLongCount = COIN_KINDS.some((kind) => coins[kind] > MAX_SINGLE_ROW_COUNT);

  function saveCount(kind: CoinKind, count: number): void {
    dispatch(setCoinCount(character.id, kind, count));
    setOpenKind(undefined);
  }

  return (
    <Section title="Coins">
      <Row isWrapping>
        {COIN_KINDS_BY_VALUE.map((kind) => (
          <Card
            key={kind}
            isFlush
            accessible
            aria-label={`${COIN_NAMES[kind]} pieces, ${coins[kind]} ${kind.toUpperCase()}`}
            onPress={isReadOnly ? undefined : () => setOpenKind(kind)}
            style={[styles.coin, hasLongCount && styles.wideCoin]}
          >
            <AppText variant="value" color={coins[kind] > 0 ? 'text' : 'secondaryText'}>
              {formatCoinCount(coins[kind])}
            </AppText>
            <AppText variant="label" color={kind === 'gp' ? 'goldText' : 'secondaryText'}>
              {kind}
            </AppText>
          </Card>
        ))}
      </Row>
      {openKind && (
        <ModalSheet
          title={`${COIN_NAMES[openKind]} pieces`}
          subtitle={`You have ${formatCoinCount(coins[openKind])} ${openKind.toUpperCase()}`}
          onClose={() => setOpenKind(undefined)}
        >
          <CoinForm count={coins[openKind]} onSave={(count) => saveCount(openKind, count)} />
        </ModalSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  coin: { flexGrow: 1, minWidth: 48, alignItems: 'center', padding: SPACING.sm },
  wideCoin: { minWidth: '30%' },
});
