import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('secureStorage', () => {
  it('returns null for a key that is not stored', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  it('rejects when the keychain does not store a value', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(secureStorage.setItem('token', 'secret')).rejects.toThrow('key token');
  });
});
