import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, FieldHint } from '@/components/homebrew/fields/field-frame';
import { LinkSheet } from '@/components/homebrew/fields/link-sheet';
import type { FieldOption } from '@/components/homebrew/fields/options';
import { FormTextField } from '@/components/homebrew/fields/text-fields';
import { RulesText } from '@/components/markdown/rules-text';
import { AppButton } from '@/components/ui/app-button';
import { Card } from '@/components/ui/card';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { useFieldError, useFormField } from '@/hooks/homebrew/use-form-field';
import { insertBold, insertBullet, insertLink, type TextSelection } from '@/rules/homebrew/markdown-edits';

/** Matches links, bold text and tables. Text that has them opens as its preview. */
const MARKUP_PATTERN = /\]\(|\*\*|^\|/m;

interface MarkdownFieldProps {
  path: string;
  label: string;
  placeholder?: string;
}

/** Rules text, with buttons that write the Markdown and a preview of the result. */
export function MarkdownField({ path, label, placeholder }: MarkdownFieldProps): ReactElement {
  const [storedText, setText] = useFormField<string | undefined>(path);
  const error = useFieldError(path);
  const selectionRef = useRef<TextSelection>(undefined);
  const [isPreviewing, setIsPreviewing] = useState(() => MARKUP_PATTERN.test(storedText ?? ''));
  const [isLinking, setIsLinking] = useState(false);
  const text = storedText ?? '';

  function applyEdit(edit: (text: string, selection: TextSelection) => string): void {
    setText(edit(text, selectionRef.current ?? { start: text.length, end: text.length }));
    selectionRef.current = undefined;
  }

  function addLink(option: FieldOption): void {
    setIsLinking(false);
    applyEdit((currentText, selection) => insertLink(currentText, selection, option.label, option.value));
  }

  const toolProps = { color: 'goldText', isDisabled: isPreviewing } as const;
  return (
    <Column>
      {isPreviewing ? (
        <FieldFrame label={label} error={error}>
          <Card style={styles.preview}>
            {text.trim() ? <RulesText markdown={text} /> : <FieldHint>Nothing to preview yet.</FieldHint>}
          </Card>
        </FieldFrame>
      ) : (
        <FormTextField
          path={path}
          label={label}
          limit="text"
          multiline
          placeholder={placeholder}
          onSelectionChange={(event) => {
            selectionRef.current = event.nativeEvent.selection;
          }}
        />
      )}
      <Row gap="xs">
        <IconAction
          {...toolProps}
          icon="format-bold"
          label={`Bold in ${label}`}
          onPress={() => applyEdit(insertBold)}
        />
        <IconAction
          {...toolProps}
          icon="format-list-bulleted"
          label={`Add a bullet to ${label}`}
          onPress={() => applyEdit(insertBullet)}
        />
        <IconAction
          {...toolProps}
          icon="link-variant"
          label={`Add a link to ${label}`}
          onPress={() => setIsLinking(true)}
        />
        <Column isFlexible />
        <AppButton
          variant="text"
          isCompact
          icon={isPreviewing ? 'pencil-outline' : 'eye-outline'}
          label={isPreviewing ? 'Edit text' : 'Preview'}
          accessibilityLabel={`${isPreviewing ? 'Edit text' : 'Preview'}: ${label}`}
          onPress={() => setIsPreviewing(!isPreviewing)}
        />
      </Row>
      {isLinking && <LinkSheet onPick={addLink} onClose={() => setIsLinking(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 120 },
});
