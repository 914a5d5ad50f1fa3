import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storage';
import { tabCoordination } from './tabCoordination';

export const deviceStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  ...tabCoordination,
};
