import type { ReactElement } from 'react';

import { BenefitList } from '@/components/homebrew/benefits/benefit-list';
import { FormSection } from '@/components/homebrew/fields/form-section';

/** The benefits of a feature, trait, option or feat at `path`. */
export function BenefitsSection({ path }: { path: string }): ReactElement {
  return (
    <FormSection title="Benefits" hint="Optional. The sheet and Play apply these for you, and name their source.">
      <BenefitList path={path} />
    </FormSection>
  );
}
