/** The first two steps of the parallel bit count: each nibble of the result counts that nibble's set bits. */
function countNibbleBits(word: number): number {
  // `| 0` keeps each value a 32-bit integer.
  const pairSums = (word - ((word >>> 1) & 0x55555555)) | 0;
  return ((pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333)) | 0;
}

/** Counts the set bits of two 32-bit words. Counting both at once shares the last steps. */
export function countSetBits(firstWord: number, secondWord: number): number {
  const nibbleSums = (countNibbleBits(firstWord) + countNibbleBits(secondWord)) | 0;
  const byteSums = ((nibbleSums & 0x0f0f0f0f) + ((nibbleSums >>> 4) & 0x0f0f0f0f)) | 0;
  return Math.imul(byteSums, 0x01010101) >>> 24;
}

/** Compares all of query, whose length is even, with the words from offset on. */
export function calculateHammingDistance(query: Int32Array, words: Int32Array, offset: number): number {
  let distance = 0;
  for (let index = 0; index < query.length; index += 2) {
    distance += countSetBits(
      (query[index] ?? 0) ^ (words[offset + index] ?? 0),
      (query[index + 1] ?? 0) ^ (words[offset + index + 1] ?? 0),
    );
  }
  return distance;
}
