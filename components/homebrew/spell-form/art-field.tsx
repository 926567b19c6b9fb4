import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { ListRow } from '@/components/ui/list-row';
import { ArtSheet } from '@/components/homebrew/spell-form/art-sheet';
import { SpellArt } from '@/components/spells/spell-art';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFormField } from '@/hooks/homebrew/use-form-field';

/** The spell's picture as a button. It shrinks to a thumbnail in a wide window, where the preview shows it. */
export function ArtField(): ReactElement {
  const { isWide } = useLayout();
  const [imageKey, setImageKey] = useFormField<string>('imageKey');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isWide ? (
        <Card isFlush>
          <ListRow
            leading={<SpellArt imageKey={imageKey} style={styles.thumbnail} />}
            title="Change picture"
            hasChevron
            onPress={() => setIsOpen(true)}
          />
        </Card>
      ) : (
        <Card isFlush aria-label="Change picture" onPress={() => setIsOpen(true)} style={styles.card}>
          <SpellArt imageKey={imageKey} style={StyleSheet.absoluteFill} />
          <Row gap="xs" style={styles.badge}>
            <Icon name="palette-outline" size={18} tint={ART_COLORS.gold} />
            <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.badgeText}>
              Change picture
            </AppText>
          </Row>
        </Card>
      )}
      {isOpen && <ArtSheet imageKey={imageKey} onChange={setImageKey} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: 2.3, alignItems: 'flex-end', justifyContent: 'flex-end' },
  thumbnail: { width: 72, height: 48, borderRadius: RADIUS.control },
  badge: {
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: ART_COLORS.scrim,
  },
  badgeText: { color: ART_COLORS.text },
});
