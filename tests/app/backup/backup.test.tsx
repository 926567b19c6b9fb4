import { screen } from '@testing-library/react-native';

import { createSampleCharacter, createSampleCharacters } from '@/dev/sample-characters';
import { VERSION_1_JSON } from '@/tests/store/backup/support';
import { createPickedFile } from '@/tests/support/file-service';
import { findControl, openTab, pressControl, renderApp } from '@/tests/support/render-app';

type TestServices = Awaited<ReturnType<typeof renderApp>>;

const [maelis, brakka] = createSampleCharacters();

async function openBackup() {
  await openTab('Characters');
  await pressControl('Import from a file');
}

async function chooseFile(services: TestServices, content: string) {
  services.files.fileToPick = createPickedFile(content);
  await openBackup();
  await pressControl('Choose a file');
}

async function chooseCharacterAction(name: string, action: RegExp) {
  await openTab('Characters');
  await pressControl(new RegExp(`^${name},`));
  await pressControl('More actions');
  await pressControl(action);
}

function listStoredCharacterNames(services: TestServices): string[] {
  return [...services.storage.values]
    .filter(([key]) => key.startsWith('record/character/'))
    .map(([, value]) => JSON.parse(value).data.name);
}

test('a free player previews a file and imports one of its characters', async () => {
  const services = await renderApp();
  await chooseFile(services, VERSION_1_JSON);
  await screen.findByText('The free plan has room for one character');
  expect(listStoredCharacterNames(services)).toEqual([]);

  await pressControl('Skip: Maelis');
  await pressControl('Import');

  expect(await screen.findByText('Imported')).toBeOnTheScreen();
  expect(listStoredCharacterNames(services)).toEqual(['Zoë Lampwick']);
});

test('an import past the free limit opens the Paywall and continues after a purchase', async () => {
  const services = await renderApp({ characters: [brakka] });
  await chooseFile(services, VERSION_1_JSON);

  await pressControl('Subscribe and import');
  await pressControl(/^Subscribe for/);

  expect(await screen.findByText('Imported')).toBeOnTheScreen();
  expect(listStoredCharacterNames(services)).toEqual(['Brakka Stonejaw', 'Maelis', 'Zoë Lampwick']);
});

test('closing the Paywall returns to the preview with nothing imported', async () => {
  const services = await renderApp({ characters: [brakka] });
  await chooseFile(services, VERSION_1_JSON);

  await pressControl('Subscribe and import');
  await pressControl('Close');

  expect(await findControl('Subscribe and import')).toBeOnTheScreen();
  expect(listStoredCharacterNames(services)).toEqual(['Brakka Stonejaw']);
});

test('replacing a character needs a confirmation', async () => {
  const services = await renderApp({ isPaid: true, characters: [{ ...maelis, name: 'Renamed' }] });
  await chooseFile(services, VERSION_1_JSON);
  await pressControl('Replace: Maelis');
  await pressControl('Import');
  expect(listStoredCharacterNames(services)).toEqual(['Renamed']);

  await pressControl('Replace');

  await screen.findByText('Imported');
  expect(listStoredCharacterNames(services)).toEqual(['Maelis', 'Zoë Lampwick']);
});

test('a truncated file gets a message that names the cause', async () => {
  const services = await renderApp();

  await chooseFile(services, VERSION_1_JSON.slice(0, 5000));

  expect(await screen.findByText('That backup is cut off or garbled')).toBeOnTheScreen();
});

test('a failed write is shown and the import can be tried again', async () => {
  const services = await renderApp({ isPaid: true });
  await chooseFile(services, VERSION_1_JSON);
  services.storage.remainingWriteCount = 0;
  await pressControl('Import');
  await screen.findByText("Couldn't save the import");

  services.storage.remainingWriteCount = Infinity;
  await pressControl('Import');

  await screen.findByText('Imported');
  expect(listStoredCharacterNames(services)).toEqual(['Maelis', 'Zoë Lampwick']);
});

test('everything can be exported after a lapse', async () => {
  const services = await renderApp({ characters: [maelis, brakka] });
  await openBackup();

  await pressControl('Export everything');

  expect(JSON.parse(services.files.sharedFiles[0].json).characters).toHaveLength(2);
});

test('Share on the sheet sends a file named after the character', async () => {
  const services = await renderApp({ characters: [maelis] });

  await chooseCharacterAction('Maelis', /^Share/);

  expect(services.files.sharedFiles).toMatchObject([{ fileName: 'Maelis.castquill.json' }]);
});

test('the sheet prints on the chosen paper', async () => {
  const services = await renderApp({ characters: [maelis] });
  await chooseCharacterAction('Maelis', /^Print/);

  await pressControl('A4');
  await pressControl('Print');

  expect(services.files.printedPdfs).toMatchObject([
    { fileName: 'Maelis - sheet.pdf', pageLayout: { width: 595, height: 842 } },
  ]);
});

test('shared spell cards embed their illustrations', async () => {
  const services = await renderApp({ characters: [maelis] });
  await chooseCharacterAction('Maelis', /^Print/);

  await pressControl('Spell cards');
  await pressControl('Share PDF');

  expect(services.files.sharedPdfs[0].html).toContain('<img src="data:image/jpeg;base64,');
});

test('a character without spells is told why there are no cards', async () => {
  await renderApp({
    characters: [createSampleCharacter({ id: 'fighter', name: 'Brannoc', classLevels: { fighter: 1 } })],
  });
  await chooseCharacterAction('Brannoc', /^Print/);

  await pressControl('Spell cards');

  expect(screen.getByText('No spells to print')).toBeOnTheScreen();
});

test('a failure to make the PDF is shown and reported', async () => {
  const reportError = jest.fn();
  const services = await renderApp({ characters: [maelis] }, { crashReporter: { reportError } });
  services.files.printPdf = () => Promise.reject(new Error('Disk full'));
  await chooseCharacterAction('Maelis', /^Print/);

  await pressControl('Print');

  expect(await screen.findByText(/^Couldn't make the PDF/)).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(new Error('Disk full'));
});
