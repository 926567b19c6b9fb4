import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { WIDE_WINDOW_WIDTH } from '@/constants/theme';
import { createDevice, launchApp, launchBrowser } from '@/scripts/browser/device';
import { startPreview } from '@/scripts/browser/preview-server';
import { enlargeText, listAccessibilityFaults } from '@/scripts/screenshots/page-checks';
import type { Scene } from '@/scripts/screenshots/scene';

const SCENE_DIRECTORY = path.resolve('scripts/screenshots/scenes');
const ANIMATION_WAIT_MS = 500;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: 'string', default: '390x844,1180x820' },
    themes: { type: 'string', default: 'dark,light' },
    output: { type: 'string', default: 'build/screenshots' },
    'pixel-ratio': { type: 'string', default: '1' },
    'large-text': { type: 'boolean', default: false },
    accessibility: { type: 'boolean', default: false },
  },
});

/** A prefix selects scenes by name, and a scene's name starts with the name of its file. */
async function loadScenes(): Promise<Scene[]> {
  const isSelected = (name: string): boolean =>
    namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
  const fileNames = readdirSync(SCENE_DIRECTORY).filter(
    (fileName) => isSelected(fileName) || namePrefixes.some((prefix) => prefix.startsWith(path.parse(fileName).name)),
  );
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  return modules.flatMap((module) => module.scenes).filter((scene) => isSelected(scene.name));
}

function reportFailure(label: string, message: string): void {
  console.error(`${label}: ${message}`);
  process.exitCode = 1;
}

async function runScene(browser: Browser, url: string, scene: Scene, size: string): Promise<void> {
  const [width, height] = size.split('x').map(Number);
  const colorSchemes = options.themes.split(',').map((theme) => (theme === 'light' ? 'light' : 'dark'));
  const label = `${scene.name} ${size}`;
  const page = await createDevice(browser, url, {
    ...scene,
    viewport: { width, height },
    colorScheme: colorSchemes[0],
    deviceScaleFactor: Number(options['pixel-ratio']),
  });
  page.on('pageerror', (error) => reportFailure(label, error.stack?.slice(0, 600) ?? error.message));
  page.on(
    'console',
    (message) => message.type() === 'error' && console.error(`${label}: ${message.text().slice(0, 400)}`),
  );
  if (options['large-text']) await enlargeText(page);

  async function capture(stateName: string): Promise<void> {
    for (const colorScheme of colorSchemes) {
      const directoryName = [size, colorScheme, ...(options['large-text'] ? ['large-text'] : [])].join('-');
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: path.join(options.output, directoryName, `${scene.name}-${stateName}.png`) });
      const faults = options.accessibility ? await listAccessibilityFaults(page) : [];
      faults.forEach((fault) => reportFailure(`${label} ${colorScheme} ${stateName}`, fault));
    }
    // The next capture starts with the theme that is showing, which saves a switch.
    colorSchemes.reverse();
  }

  try {
    await launchApp(page, url);
    await scene.run({ page, isWide: width >= WIDE_WINDOW_WIDTH, capture });
  } catch (error) {
    reportFailure(label, String(error));
    await capture('failure');
  }
  await page.context().close();
}

async function captureScreenshots(): Promise<void> {
  const scenes = await loadScenes();
  const preview = await startPreview();
  const browser = await launchBrowser();
  for (const scene of scenes) {
    for (const size of options.sizes.split(',')) await runScene(browser, preview.url, scene, size);
  }
  await browser.close();
  preview.stop();
  console.log(`Captured ${scenes.length} scenes in ${options.output}`);
}

void captureScreenshots();
