import type { PresetId } from "@/domain/equipment";
import type { Lane } from "@/domain/timing";

type Trouble = readonly [found: string, fixed: string];

/** By the id of a starter item. Only these items ever fail. */
export const FINDINGS: Record<string, Trouble> = {
  greeting: ["Two cars waited 20 seconds for a hello.", "Second headset now on at peak."],
  "read-back": ["No read-back on 3 of 5 orders.", "Practised at the shift huddle."],
  "order-accuracy": ["One bag of three was missing fries.", "Bagger now checks each ticket."],
  condiments: ["Out of napkins and straws.", "Added to the hourly lobby walk."],
  tables: ["Four tables dirty for over ten minutes.", "Lobby has an owner at peak."],
  complaints: ["New cashier did not know the remake steps.", "Went through the steps together."],
  farewell: ["Bags handed out without a word.", "Coached the window team."],
  "drive-thru-time": ["Queue out to the road, cars over 5:00.", "Added a runner for the rush."],
  "window-time": ["Drinks poured only after payment.", "Drinks now start at the order."],
  "kitchen-time": ["Tickets waiting on chicken.", "Raised the drop chart for peak."],
  positions: ["Nobody on fries, so grill covered both.", "Rota redone with a floater."],
  "rush-stock": ["Ran out of large cups mid-rush.", "Par levels posted at each station."],
  headsets: ["Speaker crackles, and guests repeat orders.", "Speaker microphone replaced."],
  "pickup-orders": ["Two couriers waited eight minutes.", "Tablet moved beside the expo."],
  "ticket-bumping": ["Tickets bumped before bagging.", "Only expo bumps tickets now."],
  "hand-sinks": ["Prep sink blocked by a rack, no towels.", "Rack moved, dispenser filled."],
  sanitiser: ["Both line buckets tested at zero.", "Dispenser unblocked. Retested fine."],
  "contact-surfaces": ["Tomato slicer not washed since opening.", "Set a four-hour swap timer."],
  nozzles: ["Syrup build-up on two nozzles.", "Soaked and brushed every nozzle."],
  floors: ["Standing water by the mop sink.", "Drain cleared and floor dried."],
  restrooms: ["No soap in the men's restroom.", "Refilled, and now checked hourly."],
  hoods: ["Grease dripping from the fryer hood.", "Filters degreased overnight."],
  "cooler-interior": ["Mould along the walk-in door seal.", "Seal and shelves scrubbed."],
  waste: ["Dumpster lids open, bags on the ground.", "Cleared. Extra pickup booked."],
  uniforms: ["Three people without name badges.", "New badges handed out."],
  grooming: ["Cook wearing a watch and two rings.", "Policy gone over with the shift."],
  "menu-boards": ["One drive-thru panel is dark.", "Lamp replaced."],
  promotions: ["Last month's poster is still up.", "Swapped for the current kit."],
  grounds: ["Cups and bags along the lane.", "Lot now walked twice a day."],
  glass: ["Handwritten sign taped to the door.", "Sign removed, glass cleaned."],
  thermometers: ["Probe reads 36 °F in ice water.", "Recalibrated, and a spare ordered."],
  storage: ["Bun trays on the stockroom floor.", "Moved to a new dunnage rack."],
  cash: ["Back door propped open with a crate.", "Door alarm switched back on."],
  "cold-holding": ["Sliced tomatoes at 47 °F on the line.", "Discarded. Pans filled lower."],
  "date-labels": ["Two pans of onions had no date.", "Discarded. Label printer fixed."],
  "hold-times": ["Nuggets 15 minutes past their timer.", "Smaller batches after the rush."],
  builds: ["Burgers had double the sauce.", "Sauce gun reset to one shot."],
  oil: ["Oil in fryer 2 is dark and foaming.", "Oil changed, filter pad replaced."],
};

export const MISHAPS: Record<PresetId, Trouble> = {
  cooler: ["Door left open for a delivery. Shut it.", "Back to 38 °F. Food probed under 41 °F."],
  freezer: ["Ice kept the door ajar. Food still solid.", "Ice cleared, and back below 0 °F."],
  prep: ["Lid was up. Moved the pans to the walk-in.", "Vent cleared, and holding 39 °F."],
  hot: ["Well had run dry. Reheated to 165 °F.", "Well refilled, and holding 150 °F."],
};

export const FAILING_COOLER: Trouble = [
  "Moved the dairy and meat to the reach-in. Called for repair.",
  "Cleared ice from the coil and it came down. The compressor still runs nonstop.",
];

export const DELAYS: Record<Lane, string[]> = {
  drive_thru: ["Waiting on fries", "Large family order", "One person on order and cash"],
  window: ["Card reader froze", "Drink remade", "Guest added to the order"],
  kitchen: ["Chicken cooked to order", "Three delivery orders at once", "Remake, no pickles"],
};
