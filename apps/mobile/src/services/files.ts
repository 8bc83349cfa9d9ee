import {File} from 'expo-file-system';

/** React Native's FormData streams a file from such a description. */
export const jpegPart = async (uri: string): Promise<Blob> => ({uri, name: 'photo.jpg', type: 'image/jpeg'}) as unknown as Blob;

export const fileSize = async (uri: string): Promise<number> => new File(uri).size;

/** Deletes a temporary photo, so that no face or ID card lingers in the cache folder. */
export const discardFile = (uri: string): void => {
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
};
