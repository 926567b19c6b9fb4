import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilledAction } from '@/components/characters/filled-action';
import { RosterCard, type RosterEntryProps } from '@/components/characters/roster-card';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { type ColorName, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { useAppSelector } from '@/hooks/use-store';
import { getMaxHp } from '@/rules';
import { selectPlaySheet, selectPlayState } from '@/store/play/selectors';
import { selectIsReadOnly } from '@/store/sheet/selectors';
import { formatClassLevels, formatCount, preventBreakBeforeNumbers } from '@/utils/format';

function renderStat(icon: IconName, color: ColorName, text: string): ReactElement {
  return (
    <Row gap="xs" style={styles.stat}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </Row>
  );
}

/** Only mounted cards derive a sheet, so the cost of the list does not grow with its length. */
export function CharacterCard(props: RosterEntryProps): ReactElement | null {
  const { id: characterId, name } = props.character;
  const navigation = useAppNavigation();
  const sheet = useFocusedSelector((state) => selectPlaySheet(state, characterId));
  const hp = useFocusedSelector((state) => selectPlayState(state, characterId)?.hp);
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, characterId));
  if (!sheet) return null;

  const classLevels = formatClassLevels(sheet.classes);
  const maxHp = getMaxHp(sheet);
  const armorClass = sheet.computedValues.ac.total;
  const choicesText = sheet.openItems.length > 0 ? `${formatCount(sheet.openItems.length, 'choice')} open` : undefined;
  const status = isReadOnly ? 'Read-only' : choicesText;
  const label = [name, classLevels, `${hp} of ${maxHp} Hit Points`, `Armor Class ${armorClass}`, status]
    .filter(Boolean)
    .join(', ');
  const openPlay = (): void => navigation.navigate('Play', { characterId });
  const playButton = props.isCompact ? (
    <IconAction icon="sword-cross" label={`Play ${name}`} color="goldText" onPress={openPlay} />
  ) : (
    <FilledAction label={`Play ${name}`} onPress={openPlay} style={styles.play}>
      <AppText variant="strong" color="onGold" maxFontSizeMultiplier={1.4}>
        Play
      </AppText>
    </FilledAction>
  );

  return (
    <RosterCard
      {...props}
      title={name}
      subtitle={preventBreakBeforeNumbers(classLevels)}
      label={label}
      accessory={isReadOnly ? <Icon name="lock-outline" color="secondaryText" /> : playButton}
    >
      <Row isWrapping gap="xs">
        {renderStat('heart', 'danger', `${hp}/${maxHp} HP`)}
        {renderStat('shield', 'goldText', `AC ${armorClass}`)}
        {status ? <Tag label={status} tone={isReadOnly ? 'neutral' : 'gold'} /> : null}
      </Row>
    </RosterCard>
  );
}

const styles = StyleSheet.create({
  stat: { marginRight: SPACING.xs },
  play: { paddingHorizontal: SPACING.md },
});
