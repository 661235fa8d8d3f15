import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 3;
    bytes = async () => Uint8Array.of(86, 73, 78);
  },
}));

test("reads the picked document's bytes", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'moves.csv', uri: 'file:///cache/1' }] });

  const document = await expoDocumentPicker.pickDocument(['text/csv']);

  expect(await document.readBytes()).toEqual(Uint8Array.of(86, 73, 78));
});

test('has no document when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickDocument(['text/csv'])).toBeNull();
});
