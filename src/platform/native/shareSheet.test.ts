import { shareSheet } from './shareSheet';

const mockOpen = jest.fn();
// The library's own JavaScript runs, since it decides whether a cancellation throws.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: () => mockOpen(),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? nativeShare : registry.getEnforcing(name),
  };
});

const FILE = { uri: 'file:///cache/PO-1.pdf', name: 'PO-1.pdf', mimeType: 'application/pdf' };

describe('shareSheet', () => {
  it('resolves when the user cancels', async () => {
    mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    mockOpen.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
  });
});
