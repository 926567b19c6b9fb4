import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';

export function RosterFooter({ onCreate }: { onCreate: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const canAddCharacter = useAppSelector((state) => selectAccess(state).canAddCharacter);
  return (
    <Column gap="sm" style={styles.footer}>
      <AppButton
        label="Create another"
        variant="outlined"
        icon={canAddCharacter ? 'plus' : 'lock-outline'}
        onPress={onCreate}
      />
      {!canAddCharacter && (
        <AppText variant="caption" color="secondaryText" isCentered>
          The free plan has room for one character.
        </AppText>
      )}
      <AppButton
        label="Import from a file"
        variant="text"
        icon="tray-arrow-down"
        onPress={() => navigation.navigate('Backup')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
