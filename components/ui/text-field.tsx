import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentProps, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { CloseSheetContext } from '@/components/ui/sheet-context';
import { Column } from '@/components/ui/stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'render' | 'style'> {
  label: string;
  /** Shown below the field in place of `hint`. */
  error?: string;
  hint?: string;
}

const renderSheetInput: TextInputProps['render'] = (props) => (
  <BottomSheetTextInput {...(props as ComponentProps<typeof BottomSheetTextInput>)} />
);

export function TextField({ label, error, hint, multiline, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  // The sheet's own input moves the sheet above the keyboard.
  const sheetProps = use(CloseSheetContext) ? { render: renderSheetInput } : undefined;
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <View aria-hidden>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      </View>
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={label}
        error={error !== undefined}
        multiline={multiline}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette.secondaryText}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: palette.surface }]}
        contentStyle={multiline ? styles.multilineContent : styles.content}
        {...sheetProps}
        {...inputProps}
      />
      {message ? (
        <AppText variant="caption" color={error ? 'danger' : 'secondaryText'} role={error ? 'alert' : undefined}>
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  input: { fontSize: 16 },
  content: { minHeight: 48 },
  multilineContent: { minHeight: 120, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
