import AsyncStorage from '@react-native-async-storage/async-storage';

const setItemMock = jest.mocked(AsyncStorage.setItem);
const setItem = setItemMock.getMockImplementation();

export function restoreStorageWrites() {
  setItemMock.mockImplementation(setItem);
}

afterEach(restoreStorageWrites);

/** Simulates a full disk for the keys that contain keyPart. */
export function failStorageWrites(keyPart = '') {
  setItemMock.mockImplementation(async (key, value) => {
    if (key.includes(keyPart)) throw new Error('database or disk is full');
    await setItem?.(key, value);
  });
}
