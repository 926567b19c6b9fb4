import { StackActions } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CloseSheetContext } from '@/components/ui/sheet-context';
import { FONTS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePalette } from '@/hooks/use-palette';
import { useAppDispatch } from '@/hooks/use-store';
import { closeRules, openDiceRoll, openRule } from '@/store/overlays';
import type { ContentLink } from '@/utils/markdown';

export function ContentLinkText({ link, children }: { link: ContentLink; children: ReactNode }): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const closeSheet = use(CloseSheetContext);

  function handlePress(): void {
    if (link.kind === 'rule') {
      dispatch(openRule(link.id));
      return;
    }
    closeSheet?.();
    dispatch(closeRules());
    navigation.dispatch(StackActions.push('SpellDetail', { spellId: link.id }));
  }

  return (
    <Text role="link" onPress={handlePress} style={[styles.link, { color: palette.goldText }]}>
      {children}
    </Text>
  );
}

export function DiceText({ expression }: { expression: string }): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  return (
    <Text
      role="link"
      aria-label={`Roll ${expression}`}
      onPress={() => dispatch(openDiceRoll(expression))}
      style={[styles.dice, { backgroundColor: palette.goldTint }]}
    >
      {`\u202F${expression.replaceAll(' ', '\u00A0')}\u202F`}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  dice: { fontFamily: FONTS.bold, borderRadius: 4 },
});
