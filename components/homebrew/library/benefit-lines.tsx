import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RulesText } from '@/components/markdown/rules-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { describeBenefits, type DescriptionContext } from '@/rules/homebrew/describe-benefits';
import { listInlineOptions } from '@/rules/homebrew/traverse';
import type { Benefits } from '@/types/feature';

interface BenefitLinesProps {
  benefits: Benefits;
  context: DescriptionContext;
}

/** What the app computes from `benefits`, in words, followed by the options of its choices. */
export function BenefitLines({ benefits, context }: BenefitLinesProps): ReactElement {
  const palette = usePalette();
  const options = (benefits.choices ?? []).flatMap(listInlineOptions).filter(({ text }) => text);
  return (
    <>
      {describeBenefits(benefits, context).map(({ title, detail }, index) => (
        <Row key={index} style={styles.line}>
          <Icon name="check-circle-outline" size={20} />
          <Column isFlexible>
            <AppText variant="strong">{title}</AppText>
            {detail ? (
              <AppText variant="caption" color="secondaryText">
                {detail}
              </AppText>
            ) : null}
          </Column>
        </Row>
      ))}
      {options.map((option, index) => (
        <Column key={index} gap="xs" style={[styles.option, { borderColor: palette.outline }]}>
          <AppText variant="strong" color="goldText">
            {option.name}
          </AppText>
          <RulesText markdown={option.text ?? ''} />
          <BenefitLines benefits={option} context={context} />
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  option: { borderLeftWidth: 2, marginLeft: 9, paddingLeft: SPACING.lg },
});
