import { readdirSync } from "node:fs";
import path from "node:path";
// Its clean-up must follow the tests of every group.
import "./support/startPhone";

// Jest loads the whole app afresh for each file, so the tests that mock no module share this one.
for (const file of readdirSync(path.join(__dirname, "screens")))
  describe(path.parse(file).name, () => void jest.requireActual(`./screens/${file}`));
