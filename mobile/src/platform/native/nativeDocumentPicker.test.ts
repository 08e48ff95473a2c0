import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://downloads/7' }]),
}));

const sourceUri = 'content://downloads/7';

it('resolves with the path of the cached copy', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri: 'file:///cache/1/document' }]);

  expect(await nativeDocumentPicker.pickFile()).toBe('/cache/1/document');
});

it('resolves with null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickFile()).toBeNull();
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);

  await expect(nativeDocumentPicker.pickFile()).rejects.toThrow('ENOSPC');
});
