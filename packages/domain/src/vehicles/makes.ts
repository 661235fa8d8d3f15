import deburr from 'lodash/deburr.js';

/** The makes that are recognised in free text, in their usual spelling. */
const MAKES = `Acura, Alfa Romeo, Aston Martin, Audi, Autocar, Bentley, BMW, Bugatti, Buick, BYD,
  Cadillac, Can-Am, Caterpillar, Chevrolet, Chrysler, Citroën, Dacia, Daewoo, Daihatsu, Dodge,
  Ducati, Eagle, Ferrari, Fiat, Fisker, Ford, Freightliner, Genesis, Geo, GMC, Harley-Davidson,
  Hino, Holden, Honda, Hummer, Hyundai, Ineos, Infiniti, Isuzu, Iveco, Jaguar, Jeep, Kawasaki,
  Kenworth, Kia, KTM, Lamborghini, Lancia, Land Rover, Lexus, Lincoln, Lotus, Lucid, Mack,
  Maserati, Maybach, Mazda, McLaren, Mercedes-Benz, Mercury, Mini, Mitsubishi, Nissan, Oldsmobile,
  Opel, Peterbilt, Peugeot, Plymouth, Polaris, Polestar, Pontiac, Porsche, Ram, Renault, Rivian,
  Rolls-Royce, Saab, Saturn, Scion, Škoda, Smart, Sterling, Subaru, Suzuki, Tesla, Toyota, Triumph,
  Vauxhall, VinFast, Volkswagen, Volvo, Western Star, Winnebago, Yamaha`.split(/,\s+/);

/** The first and last model year of each discontinued make, since VINs have 17 characters. */
const MODEL_YEARS_BY_MAKE: Record<string, [number, number]> = {
  Daewoo: [1983, 2011],
  Eagle: [1988, 1998],
  Geo: [1989, 1997],
  Holden: [1980, 2020],
  Maybach: [2002, 2013],
  Mercury: [1980, 2011],
  Oldsmobile: [1980, 2004],
  Plymouth: [1980, 2001],
  Pontiac: [1980, 2010],
  Saab: [1980, 2014],
  Saturn: [1991, 2010],
  Scion: [2004, 2016],
  Sterling: [1987, 2010],
};

/** Pads with spaces, so that `includes` matches whole words only. */
function toPaddedWords(text: string): string {
  return ` ${deburr(text).toLowerCase()} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

const MAKES_BY_WORDS = new Map(MAKES.map((make) => [toPaddedWords(make), make]));

/** Returns the make that `text` spells, whatever its letter case and punctuation. */
export function findMake(text: string): string | undefined {
  return MAKES_BY_WORDS.get(toPaddedWords(text));
}

export function hasModelYear(make: string, year: number): boolean {
  const [firstYear, lastYear] = MODEL_YEARS_BY_MAKE[make] ?? [0, Infinity];

  return year >= firstYear && year <= lastYear;
}

export function listMentionedMakes(text: string): string[] {
  const textWords = toPaddedWords(text);

  return [...MAKES_BY_WORDS].filter(([words]) => textWords.includes(words)).map(([, make]) => make);
}
