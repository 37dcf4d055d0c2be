import AsyncStorage from "@react-native-async-storage/async-storage";
import times from "lodash/times";

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;

function getChunkKeys(key, chunkCount) {
  return times(chunkCount, (index) => `${key}:${index}`);
}

async function readChunkKeys(key) {
  return getChunkKeys(key, Number(await AsyncStorage.getItem(key)));
}

function splitText(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Keeps a surrogate pair in one chunk.
    if (text.codePointAt(endIndex - 1) > 0xffff) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** AsyncStorage for values of any size. `key` holds the chunk count, and `key:0`, `key:1`, ... the chunks. */
export const chunkedStorage = {
  async getItem(key) {
    const chunkKeys = await readChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    return (await AsyncStorage.multiGet(chunkKeys))
      .map(([, chunk]) => chunk)
      .join("");
  },

  setItem(key, value) {
    const chunks = splitText(value);
    const chunkEntries = getChunkKeys(key, chunks.length).map(
      (chunkKey, index) => [chunkKey, chunks[index]],
    );
    return AsyncStorage.multiSet([
      ...chunkEntries,
      [key, String(chunks.length)],
    ]);
  },

  async removeItem(key) {
    await AsyncStorage.multiRemove([key, ...(await readChunkKeys(key))]);
  },
};
