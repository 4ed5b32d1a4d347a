const STREET_TYPES = new Map([
  ['st', ['street', 'str']],
  ['ave', ['avenue', 'av']],
  ['blvd', ['boulevard']],
  ['dr', ['drive']],
  ['way', ['wy']],
  ['ct', ['court']],
  ['ln', ['lane']],
  ['rd', ['road']],
  ['pl', ['place']],
  ['ter', ['terrace']],
  ['aly', ['alley']],
  ['cir', ['circle']],
  ['hwy', ['highway']],
  ['plz', ['plaza']],
  ['psge', ['passage']],
  ['stps', ['steps']],
  ['stwy', ['stairway']],
  ['tunl', ['tunnel']],
  ['xing', ['crossing']],
]);

const ABBREVIATIONS = new Map([
  ['north', ['n']],
  ['south', ['s', 'so']],
  ['east', ['e']],
  ['west', ['w']],
  ['saint', ['st']],
  ['mount', ['mt']],
  ['fort', ['ft']],
  ['point', ['pt']],
  ['sergeant', ['sgt']],
  ['avenue', ['ave']],
  ['jr', ['junior']],
]);

const ORDINALS_BELOW_TWENTY = `first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
  nineteenth`.split(/\s+/);

// The highest numbered street is 48th Avenue. Index 0 holds "first".
const ORDINAL_WORDS = [
  ...ORDINALS_BELOW_TWENTY,
  ...['twent', 'thirt', 'fort'].flatMap((stem) => [
    `${stem}ieth`,
    ...ORDINALS_BELOW_TWENTY.slice(0, 9).map((unit) => `${stem}y${unit}`),
  ]),
];

const STREET_TYPE_SPELLINGS = new Set([...STREET_TYPES].flat(2));

export function isStreetType(word: string): boolean {
  return STREET_TYPE_SPELLINGS.has(word);
}

/** Lists the ways to type one word of a street name: "3rd" gives "3rd", "3", "3th" and "third". */
export function getSpellings(word: string): string[] {
  const number = /^(\d+)(st|nd|rd|th)$/.exec(word)?.[1];
  const alternatives = number
    ? [number, `${number}th`, ORDINAL_WORDS[Number(number) - 1] ?? word]
    : (STREET_TYPES.get(word) ?? ABBREVIATIONS.get(word) ?? []);
  return [...new Set([word, ...alternatives])];
}
