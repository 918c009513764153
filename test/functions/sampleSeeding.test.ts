import { randomUUID } from "node:crypto";
import { sortBy } from "es-toolkit/array";
import { getAuth } from "firebase-admin/auth";
import { expect, test } from "vitest";
import { DAY } from "@/domain/calendar";
import { generateRecords } from "../../dev/sample/history/generateRecords";
import { orgIdFor, settingOf } from "../../dev/sample/history/setting";
import { SAMPLE_LOGINS } from "../../dev/sample/people";
import { SAMPLE_STORY } from "../../dev/sample/sampleStory";
import { writeChain } from "../../dev/sample/writeRecords";
import { list, recordsOfOrg } from "../../functions/src/platform/database";
import "../support/chain";

test("a seeding that was cut short leaves no organisation, and the next one replaces it", async () => {
  const prefix = randomUUID();
  const story = {
    ...SAMPLE_STORY,
    days: 7,
    people: SAMPLE_LOGINS,
    stores: [SAMPLE_STORY.stores[0]],
  };
  const chainAt = (now) => ({
    ...settingOf(story, { prefix, now }),
    inspectionAnswers: generateRecords(story, { prefix, now }).inspectionAnswers,
  });
  const all = (name) => list(recordsOfOrg(name, orgIdFor(prefix)));

  const unwritable = { photos: [{ id: "last", preview: undefined }] };
  await expect(writeChain({ ...chainAt(Date.now() - DAY), ...unwritable })).rejects.toThrow();
  expect(await all("inspectionAnswers")).toHaveLength(60);
  expect(await all("organisations")).toEqual([]);

  const chain = chainAt(Date.now());
  await writeChain(chain);
  expect(await all("organisations")).toEqual(chain.organisations);
  expect(await all("inspectionAnswers")).toEqual(sortBy(chain.inspectionAnswers, ["id"]));
  const { customClaims } = await getAuth().getUserByEmail(chain.users[1].email);
  expect(customClaims).toEqual({ orgId: orgIdFor(prefix), role: "manager" });
});
