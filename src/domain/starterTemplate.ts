import type { ChecklistKind, ChecklistLine } from "./checklist";
import { CATEGORIES, type Category, type Question } from "./template";

type Row = [id: string, weight: number, text: string, mark?: "critical" | "optional"];

const ROWS: Record<Category, Row[]> = {
  guest: [
    ["greeting", 2, "Guests are greeted within five seconds at the counter and the speaker"],
    ["read-back", 2, "Orders are read back or shown on screen before payment"],
    ["order-accuracy", 4, "Three sampled orders match their tickets"],
    ["allergen-answers", 4, "The order taker can find allergen details for any menu item"],
    ["condiments", 1, "Napkins, straws, cutlery and sauces are stocked"],
    ["tables", 2, "Tables are cleared and wiped within five minutes"],
    ["comfort", 1, "Lighting, music and room temperature are comfortable", "optional"],
    ["complaints", 3, "The team can explain how to put a wrong order right"],
    ["access", 3, "Entrances, aisles and accessible seats are unobstructed"],
    ["farewell", 1, "Guests are thanked as the order is handed over"],
  ],
  speed: [
    ["drive-thru-time", 4, "Drive-thru cars are served within the target time"],
    ["window-time", 3, "Time at the window is within the target"],
    ["kitchen-time", 4, "Kitchen tickets are finished within the target"],
    ["positions", 3, "Every position on the shift plan is covered"],
    ["rush-stock", 3, "Stations are stocked for the next rush"],
    ["headsets", 2, "Headsets and the speaker are clear at both ends"],
    ["second-register", 2, "Another register opens when more than three guests wait"],
    ["pickup-orders", 2, "Mobile and delivery orders are ready at the promised time"],
    ["parked-cars", 1, "Parked cars get their order brought out promptly", "optional"],
    ["ticket-bumping", 2, "Tickets are cleared only once the order is complete"],
  ],
  cleanliness: [
    ["hand-sinks", 5, "Hand sinks are clear, with warm water, soap and towels", "critical"],
    ["sanitiser", 5, "Sanitiser in buckets and sinks tests at its labelled strength", "critical"],
    ["pests", 5, "There is no sign of rodents, cockroaches or breeding flies", "critical"],
    ["contact-surfaces", 4, "Boards, utensils and prep surfaces are sanitised every four hours"],
    ["nozzles", 3, "Drink nozzles and the ice machine are free of build-up"],
    ["floors", 2, "Floors and drains are clean, dry and free of debris"],
    ["restrooms", 3, "Restrooms are clean, stocked and in working order"],
    ["hoods", 2, "Hoods, filters and fryer surrounds are free of heavy grease"],
    ["cooler-interior", 2, "Cooler shelves, fans and door seals are clean"],
    ["waste", 2, "Bins are not overflowing, and outside lids are shut"],
  ],
  brand: [
    ["uniforms", 2, "Uniforms are clean and complete, with name badges"],
    ["grooming", 3, "Hair is restrained, nails are short, and hands are free of jewellery"],
    ["menu-boards", 3, "Menu boards are lit and show current items and prices"],
    ["promotions", 2, "Only current promotions are on display"],
    ["signs", 2, "Outside signs are lit and undamaged"],
    ["packaging", 2, "Each product goes out in its approved packaging"],
    ["grounds", 2, "The lot, lane and planting are free of litter"],
    ["glass", 1, "Windows and doors are clean, with no handwritten notices"],
    ["furniture", 1, "Furniture and fittings are in good repair", "optional"],
    ["permits", 2, "Opening hours, permits and required notices are posted"],
  ],
  operations: [
    [
      "handwashing",
      5,
      "Hands are washed for 20 seconds before gloves and between tasks",
      "critical",
    ],
    [
      "illness",
      5,
      "Nobody is working with vomiting, diarrhoea, jaundice or an uncovered wound",
      "critical",
    ],
    ["bare-hands", 5, "Ready-to-eat food is never touched with bare hands", "critical"],
    ["chemicals", 4, "Chemicals are labelled and kept away from food and packaging"],
    ["person-in-charge", 3, "A certified food-safety manager is in charge of the shift"],
    ["thermometers", 3, "Probe thermometers are at hand, clean and calibrated"],
    ["logs", 3, "Temperature logs and checklists are up to date"],
    ["storage", 2, "Stock is covered and at least 6 inches (15 cm) off the floor"],
    ["exits", 3, "Exits are clear, and extinguishers and first aid are in date"],
    ["cash", 2, "The safe and the back door are locked"],
  ],
  product: [
    ["cold-holding", 5, "Cold food is held at 41 °F (5 °C) or below", "critical"],
    ["hot-holding", 5, "Hot food is held at 135 °F (57 °C) or above", "critical"],
    [
      "cooking",
      5,
      "Poultry is cooked to 165 °F (74 °C) and ground meat to 155 °F (68 °C)",
      "critical",
    ],
    [
      "raw-separation",
      5,
      "Raw meat is stored and handled apart from ready-to-eat food",
      "critical",
    ],
    [
      "allergen-contact",
      5,
      "Allergy orders are made with fresh gloves and clean tools",
      "critical",
    ],
    ["date-labels", 4, "Prepared food is dated, in date and used oldest first"],
    ["hold-times", 3, "Food past its hold time is thrown away"],
    ["builds", 3, "Sampled items match the recipe in build and portion"],
    ["oil", 2, "Fryer oil is filtered and passes its test"],
    ["drinks", 2, "Drinks taste right, and produce looks fresh"],
  ],
};

export const STARTER_QUESTIONS: Question[] = CATEGORIES.flatMap((category) =>
  ROWS[category].map(([id, weight, text, mark]) => ({
    id,
    category,
    text,
    weight,
    required: mark !== "optional",
    critical: mark === "critical",
  })),
);

const linesOf = (texts: Record<string, string>) =>
  Object.entries(texts).map(([id, text]) => ({ id, text }));

export const STARTER_LINES: Record<ChecklistKind, ChecklistLine[]> = {
  opening: linesOf({
    walk: "Walk the building for damage, leaks and signs of pests",
    health: "Confirm that everyone on shift is fit to work",
    sinks: "Stock hand sinks with soap and towels, and run the hot water",
    sanitiser: "Mix fresh sanitiser and test its strength",
    probes: "Check probe thermometers in ice water",
    coolers: "Confirm that coolers and freezers held overnight",
    dates: "Throw away anything past its date",
    preheat: "Preheat grills, fryers and hot holding",
    stations: "Stock each station for the first rush",
    lobby: "Ready the lobby, restrooms, registers and headsets",
  }),
  closing: linesOf({
    leftovers: "Throw away hot-held food, or start cooling it",
    label: "Cover, date and refrigerate prepared food",
    surfaces: "Wash, rinse and sanitise utensils and prep surfaces",
    drinks: "Take apart and soak drink nozzles",
    fryers: "Filter the fryer oil and clean the grill",
    floors: "Sweep and mop floors, and clear the drains",
    restrooms: "Clean and restock the restrooms",
    waste: "Take out the waste and shut the outside lids",
    power: "Turn off cooking equipment, and check that cooler doors are shut",
    lock: "Lock the safe and doors, and set the alarm",
  }),
};
