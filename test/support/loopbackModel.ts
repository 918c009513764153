import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { configuredWriter } from "../../functions/src/coach/modelWriter";

/** Answers as a chat server does, with what `reword` makes of the facts. */
export const replying =
  (reword, finish_reason = "stop") =>
  (response, { facts }) =>
    response
      .setHeader("content-type", "application/json")
      .end(JSON.stringify({ choices: [{ finish_reason, message: { content: reword(facts) } }] }));

/** The language-model writer, pointed at a server of this test's own. */
export async function loopbackModel(answer = replying((facts) => facts)) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, ...body });
    answer(response, JSON.parse(body.messages.at(-1).content));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const COACH_MODEL_URL = `http://127.0.0.1:${server.address().port}/v1`;
  return { requests, writer: configuredWriter({ COACH_MODEL_URL, COACH_MODEL_NAME: "local" }) };
}
