const library = jest.requireActual("expo-secure-store");
const valuesByKey = new Map<string, string>();

/** The value in SecureStoreAccessible.swift. */
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const setItemAsync = jest.fn(async (key: string, value: string) => {
    // The library validates the key and value before it calls jest-expo's empty native module.
    await library.setItemAsync(key, value);
    valuesByKey.set(key, value);
});
export const getItemAsync = jest.fn(async (key: string) => valuesByKey.get(key) ?? null);
export const deleteItemAsync = jest.fn(async (key: string) => void valuesByKey.delete(key));
