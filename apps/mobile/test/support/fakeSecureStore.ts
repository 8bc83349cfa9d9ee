export const keychain = new Map<string, string>();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;
export const getItemAsync = jest.fn(async (key: string) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key: string, value: string) => void keychain.set(key, value));
export const deleteItemAsync = jest.fn(async (key: string) => void keychain.delete(key));
