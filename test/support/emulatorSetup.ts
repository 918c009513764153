export { ensureTestEmulators as default } from "../../dev/runner/emulators";
