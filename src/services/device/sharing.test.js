import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedFile() {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  const file = new File(uri);
  return { fileName: file.name, mimeType, content: await file.text() };
}

test('sharing a file name again replaces its content', async () => {
  const csv = { fileName: 'roster.csv', mimeType: 'text/csv' };
  await sharing.shareFile({ ...csv, content: 'version 1' });

  await sharing.shareFile({ ...csv, content: 'version 2' });

  expect(await readSharedFile()).toEqual({ ...csv, content: 'version 2' });
});

test('shares an A4 landscape PDF under the given name, without reading the printed file', async () => {
  Print.printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///inaccessible/Print/printed.pdf',
    base64: base64 ? btoa('%PDF') : null,
  }));

  await sharing.sharePdf({ fileName: 'roster.pdf', html: '<p>Roster</p>' });

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Roster</p>',
    base64: true,
    width: 842,
    height: 595,
  });
  expect(await readSharedFile()).toEqual({
    fileName: 'roster.pdf',
    mimeType: 'application/pdf',
    content: '%PDF',
  });
});
