import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { createSnippet } from '@/utils/text-search';

interface MatchSnippetProps {
  markdown: string;
  query: string;
}

export function MatchSnippet({ markdown, query }: MatchSnippetProps): ReactElement {
  const palette = usePalette();
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
      {createSnippet(markdown, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={[styles.match, { color: palette.goldText }]}>{`${text} `}</Text>
        ) : (
          `${text} `
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.bold },
});
