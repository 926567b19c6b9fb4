import type { TestProject } from 'vitest/node';

import { startPreview } from '@/scripts/browser/preview-server';

declare module 'vitest' {
  export interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function setUpPreview(project: TestProject) {
  const preview = await startPreview();
  project.provide('previewUrl', preview.url);
  return () => preview.stop();
}
