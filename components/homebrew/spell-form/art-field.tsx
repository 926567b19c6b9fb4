import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ArtSheet } from '@/components/homebrew/spell-form/art-sheet';
import { SpellArt } from '@/components/spells/spell-art';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFormField } from '@/hooks/homebrew/use-form-field';

export function ArtField(): ReactElement {
  const [imageKey, setImageKey] = useFormField<string>('imageKey');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Card isFlush aria-label="Change picture" onPress={() => setIsOpen(true)} style={styles.card}>
        <SpellArt imageKey={imageKey} style={StyleSheet.absoluteFill} />
        <Row gap="xs" style={styles.badge}>
          <Icon name="palette-outline" size={18} tint={ART_COLORS.gold} />
          <AppText variant="caption" style={styles.badgeText}>
            Change picture
          </AppText>
        </Row>
      </Card>
      {isOpen && <ArtSheet imageKey={imageKey} onChange={setImageKey} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: 2.3, alignItems: 'flex-end', justifyContent: 'flex-end' },
  badge: {
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: ART_COLORS.scrim,
  },
  badgeText: { color: ART_COLORS.text },
});
