import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';

const MAX_QUERY_LENGTH = 100;
/** A longer placeholder is clipped in a 320-point window with large text. */
const MAX_LARGE_PLACEHOLDER_LENGTH = 20;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.field, { backgroundColor: palette.surface, borderColor: query ? palette.gold : palette.outline }]}
    >
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isLargeText && placeholder.length > MAX_LARGE_PLACEHOLDER_LENGTH ? 'Search' : placeholder}
        placeholderTextColor={palette.secondaryText}
        selectionColor={palette.gold}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {query ? (
        <IconAction icon="close-circle" label="Clear search" color="secondaryText" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
