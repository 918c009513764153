import { spawnSync } from "node:child_process";

/** The Firestore emulator slows down as it fills, so each shard starts with an empty one. */
const SHARDS = 2;

function playwright(args, env = {}) {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("@playwright/test/cli"), "test", ...args],
    {
      stdio: "inherit",
      env: { ...process.env, ...env },
    },
  );
  if (status !== 0) process.exitCode = 1;
}

const chosen = process.argv.slice(2);
if (chosen.length > 0) playwright(chosen);
else
  for (let shard = 1; shard <= SHARDS; shard++)
    playwright(
      [`--shard=${shard}/${SHARDS}`, `--output=test-results/${shard}`],
      shard > 1 && { REUSE_WEB_BUILD: "1" },
    );
