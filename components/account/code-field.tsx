import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { CODE_LENGTH } from '@/hooks/account/use-sign-in';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (text: string) => void;
}

/** Six boxes under one transparent input, so that typing, paste and autofill all work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(error);
  const idleBorderColor = error ? palette.danger : palette.outline;
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {times(CODE_LENGTH, (index) => {
            const borderColor = index === code.length && !error ? palette.goldText : idleBorderColor;
            return (
              <View key={index} style={[styles.box, { backgroundColor: palette.surface, borderColor }]}>
                <AppText variant="largeValue">{code[index]}</AppText>
              </View>
            );
          })}
        </Row>
        <TextInput
          aria-label="Six-digit code"
          value={code}
          onChangeText={onChange}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          style={styles.input}
        />
      </View>
      {error ? (
        <AppText variant="caption" color="danger" role="alert" isCentered>
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
