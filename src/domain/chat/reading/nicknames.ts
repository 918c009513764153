/** What people call the starter items, by item id. */
export const ITEM_NICKNAMES: Record<string, string> = {
  greeting: "(guest |)greeting(s|)",
  "read-back": "(order |)(read back|readback|read backs)",
  "order-accuracy": "(order |)accuracy",
  "allergen-answers": "allergen (details|answers|info|knowledge), allergen(s|)",
  condiments: "condiment(s|), napkins",
  tables: "table(s|)( cleaning|), dining (room|area)",
  complaints: "complaint handling",
  positions: "(staffing |)position(s|)( coverage|), shift (plan|coverage)",
  headsets: "headset(s|)",
  "pickup-orders": "(mobile|delivery|pickup) orders",
  "hand-sinks": "hand (sink|sinks), handsink(s|), (handwashing|hand washing) sink(s|)",
  sanitiser: "(sanitiser|sanitizer|sani)( strength| bucket| buckets| test| concentration|)",
  pests: "pest(s|)( control|), rodent(s|), roach(es|), mice, rat(s|)",
  "contact-surfaces": "(food contact|contact|prep) surface(s|), cutting boards",
  nozzles: "(drink |soda |)nozzle(s|), ice machine(s|)",
  floors: "floor(s|), drain(s|)",
  restrooms: "(restroom|bathroom|toilet|washroom)(s|)",
  hoods: "hood(s|)( filters|), grease",
  "cooler-interior": "cooler (interior|shelves|seals)",
  waste: "bin(s|), trash( cans| bins|), garbage, dumpster(s|), waste bins",
  uniforms: "uniform(s|), name (badge|badges|tag|tags)",
  grooming: "grooming, hair (nets|restraints), hairnets, jewelry",
  "menu-boards": "menu board(s|)",
  signs: "signage, (outside|exterior) signs",
  grounds: "parking lot, grounds, litter",
  handwashing: "handwash(ing|), hand wash(ing|), washing hands, hand hygiene",
  illness: "illness, sick (employees|staff)",
  "bare-hands": "bare hand(s|)( contact|)",
  chemicals: "chemical(s|)( storage|)",
  "person-in-charge": "person in charge",
  thermometers: "(probe |)thermometer(s|)",
  exits: "(fire |)(exits|extinguishers)",
  "cold-holding": "cold (holding|hold)",
  "raw-separation": "cross contamination, raw (meat|separation)",
  "allergen-contact": "allergy orders, allergen (contact|handling), allergen(s|)",
  "date-labels":
    "(date|food|day) (label|labels|labeling|labelling|marking|dots|dating), label(s|ing|ling)",
  "hold-times": "(hold|holding) time(s|)",
  builds: "portion(s|ing|), builds",
  oil: "(fryer |)oil( quality|)",
};

/** What people call equipment, and the names that each can mean. */
export const EQUIPMENT_NICKNAMES: [string, RegExp][] = [
  ["(walk in|walkin)(s|)( cooler| coolers| fridge| fridges|)", /walk.?in(?!.*freezer)/i],
  ["(cooler|fridge|refrigerator|chiller)(s|)", /cooler|fridge|refrigerator|chiller/i],
  ["freezer(s|)", /freezer/i],
  ["prep( line| lines| table| tables| station|), make line", /prep|make.?line/i],
  ["hot (hold|holding|well|wells|box)", /hot.?(hold|well|box)/i],
];

/** Too common to name a store by themselves. */
export const STREET_WORDS = new Set(
  "street road square avenue boulevard plaza mall drive park center centre".split(" "),
);
