import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatOptionCaption, getEmblemId, type TaggedOption } from '@/components/options/option-entries';
import { listOptionFacts } from '@/components/options/option-facts';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useLayout } from '@/hooks/use-layout';

const HERO_HEIGHT = 236;
const SHORT_HERO_HEIGHT = 150;
/** A larger caption would push the name out of the shade and over the emblem. */
const MAX_CAPTION_FONT_SCALE = 1.3;

/** An option's emblem, name, summary and key facts. */
export function OptionOverview({ option }: { option: TaggedOption }): ReactElement {
  const index = useContentIndex();
  const { isShort, isWide } = useLayout();
  const { name, summary, source } = option.entry;
  // Feats and invocations share one picture each, so on a phone their rules get the room.
  const hasShortHero = isShort || (!isWide && (option.kind === 'feat' || option.kind === 'invocation'));
  const facts = listOptionFacts(option, index).filter(({ value }) => value !== '');
  return (
    <>
      <View style={[styles.hero, { minHeight: hasShortHero ? SHORT_HERO_HEIGHT : HERO_HEIGHT }]}>
        <Emblem id={getEmblemId(option)} style={StyleSheet.absoluteFill} />
        <View style={styles.titleArea}>
          <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.95]} />
          <AppText variant="display" role="heading" style={styles.title}>
            {name}
          </AppText>
          <Row isWrapping>
            <AppText variant="strong" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE} style={styles.caption}>
              {formatOptionCaption(option, index)}
            </AppText>
            {source === 'homebrew' && <Tag label="Homebrew" />}
          </Row>
        </View>
      </View>
      {summary ? <AppText variant="rules">{summary}</AppText> : null}
      {facts.length > 0 && (
        <Card style={styles.facts}>
          {facts.map(({ icon, label, value }) => (
            <Row key={label} accessible gap="md">
              <Icon name={icon} size={20} />
              <Column isFlexible>
                <AppText variant="label" color="secondaryText">
                  {label}
                </AppText>
                <AppText>{value}</AppText>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: ART_COLORS.shade,
  },
  titleArea: { padding: SPACING.md, paddingTop: 72 },
  title: { color: ART_COLORS.text },
  caption: { flexShrink: 1, color: ART_COLORS.gold },
  facts: { gap: SPACING.md },
});
