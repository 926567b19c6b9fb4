import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Column, Row } from '@/components/ui/stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

interface BackupCardProps {
  emblemId: string;
  title: string;
  subtitle: string;
  message: string;
  /** Shown in place of `message`. */
  notice?: ReactNode;
  children: ReactNode;
}

export function BackupCard({ emblemId, title, subtitle, message, notice, children }: BackupCardProps): ReactElement {
  const { isWide, isShort } = useLayout();
  const hasBanner = isWide && !isShort;
  return (
    <Card style={styles.card}>
      {hasBanner && <Emblem id={emblemId} style={styles.banner} />}
      <Row gap="md">
        {!hasBanner && <Emblem id={emblemId} style={styles.emblem} />}
        <Column isFlexible>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="goldText">
            {subtitle}
          </AppText>
        </Column>
      </Row>
      <View style={styles.message}>{notice ?? <AppText color="secondaryText">{message}</AppText>}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  banner: { aspectRatio: 1.5, borderRadius: RADIUS.control },
  emblem: { width: 64, height: 64, borderRadius: RADIUS.control },
  message: { flexGrow: 1 },
});
