import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {discardFile} from './files';

/** Hands the file to the share sheet, and leaves no copy in the cache folder. */
export const saveJsonFile = async (name: string, json: string): Promise<void> => {
  const file = new File(Paths.cache, name);
  try {
    file.write(json);
    await shareAsync(file.uri, {mimeType: 'application/json', UTI: 'public.json'});
  } finally {
    discardFile(file.uri);
  }
};
