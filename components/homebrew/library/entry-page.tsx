import type { ReactElement } from 'react';

import { EntryPreview } from '@/components/homebrew/library/entry-preview';
import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { joinNames } from '@/rules/text';
import { selectUsingCharacterNames } from '@/store/homebrew/selectors';
import type { HomebrewRecord } from '@/types/record';

/** A saved entry, and the characters that use it. */
export function EntryPage({ record }: { record: HomebrewRecord }): ReactElement {
  const characterNames = useAppSelector((state) => selectUsingCharacterNames(state, record.id));
  return (
    <>
      <EntryPreview taggedEntry={record} />
      {characterNames.length > 0 && (
        <Notice
          icon="shield-account-outline"
          tone="neutral"
          title={`Used by ${joinNames(characterNames)}`}
          message="An edit reaches them as soon as you save it."
        />
      )}
    </>
  );
}
