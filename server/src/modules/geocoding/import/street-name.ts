const IRREGULAR_WORDS = new Map([
  ['ccsf', 'CCSF'],
  ['macarthur', 'MacArthur'],
  ['ofarrell', "O'Farrell"],
  ['oreilly', "O'Reilly"],
  ['oshaughnessy', "O'Shaughnessy"],
  ['sra', 'SRA'],
]);

/** Converts DataSF's spelling to a street sign's: "03RD ST" gives "3rd St". */
export function formatStreetName(sourceName: string): string {
  return sourceName
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .replace(/^0+/, '')
    .replace(/^(\d+\w+) ti st$/, '$1 st (treasure island)')
    .replace(/(?<![\p{Letter}\d])\p{Letter}+/gu, capitalizeWord)
    .replace(/(?<= )(Of|The)(?= )/g, (word) => word.toLowerCase());
}

function capitalizeWord(word: string): string {
  return (
    IRREGULAR_WORDS.get(word) ?? word.replace(/^.|(?<=^mc)./g, (letter) => letter.toUpperCase())
  );
}
