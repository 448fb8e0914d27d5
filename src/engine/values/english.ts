import { spacedWords } from "../lexicon/wordList";

/** Spellings by base unit, each with how many of that unit it stands for. */
export type Units = Record<string, [factor: number, spellings: string][]>;

export const MONTHS =
  "jan january, feb february, mar march, apr april, may, jun june, jul july, aug august, sep sept september, oct october, nov november, dec december"
    .split(", ")
    .map((names) => names.split(" "));

/** From Monday. The first spelling is the normalized one, and the last the full name. */
export const WEEKDAYS = [
  ["mon", "monday"],
  ["tue", "tues", "tuesday"],
  ["wed", "weds", "wednesday"],
  ["thu", "thur", "thurs", "thursday"],
  ["fri", "friday"],
  ["sat", "saturday"],
  ["sun", "sunday"],
];

export const NAMED_TIMES: Record<string, string> = {
  noon: "12:00",
  midday: "12:00",
  midnight: "00:00",
};

export const RANGE_WORDS = ["to", "until", "till", "through", "thru"];
export const BETWEEN = { opening: "between ", joint: " and " };

export const NUMBER_WORDS: Record<string, number> = {
  "half a": 0.5,
  "half an": 0.5,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};

export const SCALES: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  m: 1e6,
  million: 1e6,
  bn: 1e9,
  billion: 1e9,
};

export const CURRENCY_SIGNS: Record<string, string> = {
  $: "USD",
  us$: "USD",
  usd: "USD",
  "£": "GBP",
  gbp: "GBP",
  "€": "EUR",
  eur: "EUR",
  "₩": "KRW",
  "₹": "INR",
  rs: "INR",
  "rs.": "INR",
  krw: "KRW",
  "¥": "JPY",
  jpy: "JPY",
};

export const CURRENCIES: Units = {
  USD: [
    [1, "usd dollar dollars bucks"],
    [0.01, "cents ¢"],
  ],
  GBP: [
    [1, "gbp quid"],
    [0.01, "pence"],
  ],
  EUR: [[1, "eur euro euros €"]],
  KRW: [[1, "krw won"]],
  JPY: [[1, "jpy yen"]],
};

export const PERCENT: Units = { "%": [[1, "% percent per_cent"]] };

/** An underscore stands for a space. */
export const MEASURES: Units = {
  g: [
    [1, "g gram grams"],
    [1000, "kg kgs kilo kilos kilograms ㎏"],
    [0.001, "mg ㎎"],
  ],
  oz: [
    [1, "oz ounce ounces"],
    [16, "lb lbs pound pounds"],
  ],
  ml: [
    [1, "ml cc ㎖"],
    [1000, "l liter liters litre litres ℓ"],
  ],
  "fl.oz": [
    [1, "fl_oz fl._oz"],
    [16, "pint pints"],
    [32, "qt quart quarts"],
    [128, "gal gallon gallons"],
  ],
  cup: [[1, "cup cups"]],
  tsp: [
    [1, "tsp teaspoon teaspoons"],
    [3, "tbsp tbs tablespoon tablespoons"],
  ],
  mm: [
    [1, "mm ㎜"],
    [10, "cm ㎝"],
    [1000, "m meter meters metre metres"],
    [1e6, "km kilometers kilometres ㎞"],
  ],
  inch: [
    [1, "in. inch inches ″"],
    [12, "ft foot feet"],
  ],
  mile: [[1, "mi mile miles"]],
  "m²": [[1, "m² ㎡ sqm sq_m"]],
  "ft²": [[1, "sqft sq_ft sq._ft square_feet"]],
  "km/h": [[1, "km/h kph"]],
  mph: [[1, "mph"]],
  min: [
    [1 / 60, "sec secs second seconds"],
    [1, "min mins minute minutes"],
    [60, "h hr hrs hour hours"],
  ],
  day: [
    [1, "day days business_days working_days"],
    [7, "wk wks week weeks"],
  ],
  night: [[1, "night nights"]],
  month: [
    [1, "mo month months"],
    [12, "yr yrs year years"],
  ],
  "°C": [[1, "°c ºc ℃ °_c degrees_c degrees_celsius"]],
  "°F": [[1, "°f ºf ℉ °_f degrees_f degrees_fahrenheit"]],
  "°": [[1, "° º degree degrees"]],
  W: [
    [1, "w watt watts"],
    [1000, "kw"],
  ],
  Wh: [
    [1, "wh"],
    [1000, "kwh"],
  ],
  V: [[1, "v volts"]],
  mAh: [[1, "mah"]],
  Hz: [
    [1, "hz"],
    [1e3, "khz"],
    [1e9, "ghz"],
  ],
  dB: [[1, "db"]],
  GB: [
    [0.001, "mb"],
    [1, "gb"],
    [1000, "tb"],
  ],
  Mbps: [
    [1, "mbps"],
    [1000, "gbps"],
  ],
  kcal: [[1, "kcal cal calories"]],
  person: [
    [
      1,
      "person people persons guests participants attendees players seats spots places spaces pax students kids children attendee volunteers runners",
    ],
  ],
  serving: [[1, "serving servings portions"]],
};

/** Words that make the number after them a quantity, with its unit. */
export const COUNTING_WORDS: Record<string, string> = {
  serves: "serving",
  servings: "serving",
  feeds: "serving",
  sleeps: "person",
  capacity: "person",
  guests: "person",
  spots: "person",
  spaces: "person",
  places: "person",
  "class size": "person",
  "group size": "person",
  "party size": "person",
  "team size": "person",
  seats: "person",
  makes: "piece",
  qty: "piece",
  quantity: "piece",
  x: "piece",
  "×": "piece",
  age: "age",
  ages: "age",
  aged: "age",
};

/** After these a number is a name, not an amount. */
export const NAMING_WORDS = spacedWords(`
  no. no number step room gate platform floor level unit apt suite chapter page p. route line bus
  exit version part episode season week day grade class terminal seat row table track lane hall zone
  figure lecture code pin
`);

/** Before these a number counts nothing. */
export const UNCOUNTED_WORDS = spacedWords(`
  a after again also an and are as at be because before but by can for from had has have if in
  instead into is it its may not now of on onwards or out please sharp so than that the then this
  though till to today tomorrow tonight too until was we were when which will with you
`);

/** Units that are common words unless a figure comes before them. */
export const COUNTERS: Units = { inch: [[1, "in"]] };

/** Patterns for words that begin like a unit and are none. */
export const FALSE_UNITS = {
  afterFigure: "won['’]t|in(?![.c,;)]|$| (?:[x×] |wide|deep|tall|high|long))",
  afterWord: "in\\.|(?:person|day|second)\\b",
};
