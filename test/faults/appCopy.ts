import path from "node:path";
import { compileFunction } from "node:vm";
import { uniq } from "es-toolkit/array";
import { build } from "esbuild";

const ENTRY = path.join(__dirname, "appEntry.ts");
/** These hold state or timers. Every copy shares the rest. */
const COPIED = /^(\.|@\/(stores|services|lib)\/|es-toolkit\/(function|promise))/;

/**
 * The app keeps its state in modules, so every launch needs its own copy of them, and the schedules
 * launch far too often to import them afresh. Modules with these names are the caller's to supply.
 */
export async function appCopier(supplied) {
  const leaveOut = ({ path: name, importer }) => {
    if (name === ENTRY || importer === ENTRY) return null;
    if (supplied.includes(path.basename(name)))
      return { path: path.basename(name), external: true };
    return COPIED.test(name) ? null : { path: name, external: true };
  };
  const { outputFiles, metafile } = await build({
    ...{ entryPoints: [ENTRY], bundle: true, format: "cjs", write: false, metafile: true },
    plugins: [{ name: "leave-out", setup: (it) => it.onResolve({ filter: /./ }, leaveOut) }],
  });
  const shared = {};
  for (const name of uniq(Object.values(metafile.outputs)[0].imports.map((each) => each.path)))
    if (!supplied.includes(name)) shared[name] = { ...(await import(name)) };
  const load = compileFunction(outputFiles[0].text, [
    ...["module", "require"],
    ...["Date", "setTimeout", "clearTimeout"],
  ]);

  return (modules, { now, setTimeout, clearTimeout }) => {
    const copy = { exports: {} };
    load(copy, (name) => modules[name] ?? shared[name], { now }, setTimeout, clearTimeout);
    return copy.exports;
  };
}
