import { readFileSync } from 'node:fs';

import groupBy from 'lodash/groupBy';
import { expect, test } from 'vitest';

import { LIBRARIES_BY_LICENSE } from '@/components/settings/credits';

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

test('Settings credits every dependency under its declared license', () => {
  const names = Object.keys(readManifest('.').dependencies);

  expect(LIBRARIES_BY_LICENSE).toEqual(groupBy(names, (name) => readManifest(`node_modules/${name}`).license));
});
