import { STARTER_QUESTIONS } from "../starterTemplate";
import type { Category, Question } from "../template";

const STARTER_FIXES: Record<string, string> = {
  greeting: "Give one person the greeting on each shift, and have them speak first even when busy.",
  "read-back":
    "Make the read-back the step before the total, and listen in on the next few orders.",
  "order-accuracy": "Have the bagger touch each item against the ticket before closing the bag.",
  "allergen-answers":
    "Put the current allergen chart at every register, and have each order taker look up a dish for you.",
  condiments: "Mark a fill line on each holder, and top up before every rush.",
  tables: "Name a lobby owner for each rush, and set a timer for their round.",
  comfort: "Post the settings by the thermostat and the music, and check them from a guest’s seat.",
  complaints: "Act out a wrong order at the huddle: listen, apologise, remake, thank.",
  access: "Clear the route from door to counter now, and give deliveries somewhere else to stand.",
  farewell: "Make the thank-you part of the hand-off, and model it yourself at the window.",

  "drive-thru-time":
    "Watch a rush from the lane, find where cars wait longest, and put your best person there.",
  "window-time": "Have drinks and sauces ready before the car pulls up, and park any long order.",
  "kitchen-time": "Find the station where tickets pile up, and cook ahead to the forecast there.",
  positions: "Post positions before the shift, with a named backup for each break and absence.",
  "rush-stock": "Set a par for each station, and walk them half an hour before the rush.",
  headsets: "Test every headset from the lane at opening, swap weak batteries and report the rest.",
  "second-register": "Keep a second drawer counted and ready, and name who jumps on it.",
  "pickup-orders": "Start each order by its promised time, and give the pickup shelf one owner.",
  "parked-cars": "Name a runner, and keep the ticket on screen until the food reaches the car.",
  "ticket-bumping":
    "Let only the person handing over clear a ticket: an early bump hides the real wait.",

  "hand-sinks":
    "Clear and restock every hand sink now, run the water warm, and check again at each shift change.",
  sanitiser:
    "Remake every bucket and test it with a fresh strip. If it is still off, have the dispenser serviced.",
  pests:
    "Throw out exposed food, call pest control today, then clean the drains and seal any gaps.",
  "contact-surfaces":
    "Wash, rinse and sanitise them now, then run a timer and swap in a clean set when it rings.",
  nozzles: "Soak and brush the nozzles at every close, and book a deep clean of the ice machine.",
  floors: "Mop spills as they happen, and scrub under equipment and inside drains at close.",
  restrooms:
    "Put restrooms on an hourly round with a named owner, and report broken fittings today.",
  hoods: "Degrease the filters tonight and put them on a weekly rota: grease is a fire risk.",
  "cooler-interior": "Clean a shelf at a time before the next delivery, and replace any torn seal.",
  waste: "Empty bins before each rush, and shut the outside lids on every trip.",

  uniforms: "Check uniforms at clock-in, and keep spare shirts and badges in the office.",
  grooming: "Check hair, nails and jewellery before anyone starts, and keep hairnets by the door.",
  "menu-boards": "Read each board against the current price list, and report dark panels today.",
  promotions: "Take down what has expired, and put each promotion’s end date in the store’s diary.",
  signs: "Look at the signs after dark, photograph each fault and book the repair.",
  packaging: "Post the packaging guide at the bagging station, and reorder whatever ran out.",
  grounds: "Walk the lot and the lane with a bag before opening and after each rush.",
  glass: "Take down handwritten notices, and clean the doors after each rush.",
  furniture: "Take anything wobbly or torn off the floor, and book its repair.",
  permits: "Post current copies where guests can see them, and note each renewal date.",

  handwashing:
    "Show the full wash at the next huddle, then watch glove changes through a rush and correct on the spot.",
  illness:
    "Send anyone with symptoms home, cover wounds, discard food they handled, and ask everyone at clock-in.",
  "bare-hands":
    "Throw out what was touched, and put gloves and tongs within reach of every station.",
  chemicals: "Label every bottle, and move them all to their own shelf, below and away from food.",
  "person-in-charge":
    "Check the rota for a certified manager on every shift, and book the course to fill the gaps.",
  thermometers: "Check each probe in ice water, replace any that is off, and keep wipes beside it.",
  logs: "Give each round to a named person, and check the log before they leave. Never fill one in afterwards.",
  storage: "Get stock onto shelves and under lids, and put deliveries away as they arrive.",
  exits:
    "Clear the exits now, and replace any extinguisher or first-aid stock that is out of date.",
  cash: "Lock both now, and make the shift lead the only key holder.",

  "cold-holding":
    "Probe everything in the unit, move what is still cold, and discard what may have been warm too long. Check the seal and the fill line.",
  "hot-holding":
    "Reheat or discard what has cooled, and preheat the unit before any food goes into it.",
  cooking:
    "Cook the batch on or discard it, check the timers and the heat, and probe every batch until it holds.",
  "raw-separation":
    "Move raw meat to the bottom shelf, discard anything it could have touched, and give it its own tools.",
  "allergen-contact":
    "Keep a clean, covered allergy kit on the line, and have one person make each allergy order from start to finish.",
  "date-labels":
    "Discard anything undated or expired, label at the prep table, and load new stock at the back.",
  "hold-times": "Start a timer with every batch, and cook smaller ones outside the rush.",
  builds: "Post the build cards at eye level, and weigh a few portions with each cook.",
  oil: "Change the oil that failed, then filter and test it at the same time every day.",
  drinks: "Taste each drink at opening, check the syrup and the gas, and pull tired produce.",
};

const CATEGORY_FIXES: Record<Category, string> = {
  guest: "Show the team what good looks like at the huddle, then watch for it during a rush.",
  speed: "Watch this step through a rush, find what holds it up, and give it one owner.",
  cleanliness: "Put it right today, then add it to the cleaning rota with a name and a time.",
  brand: "Compare it with the brand standard, fix what you can today and order the rest.",
  operations: "Walk the shift leads through the procedure, and check it at each handover.",
  product: "Pull any product that falls short, retrain at the station and check the next batch.",
};

const STARTER_TEXTS = new Map(STARTER_QUESTIONS.map(({ id, text }) => [text, id]));

/** It goes by the words, since an edited starter item keeps its id but may ask something else. */
export function fixFor({ text, category, critical }: Question): string {
  const general = CATEGORY_FIXES[category];
  return (
    STARTER_FIXES[STARTER_TEXTS.get(text) ?? ""] ??
    (critical ? `Make it safe before serving on. ${general}` : general)
  );
}
