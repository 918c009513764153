import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeEach, expect, test } from "vitest";
import { errorMessage } from "@/domain/errors";
import { HOST } from "../../dev/ports";
import { composeMail } from "../../functions/src/mail/composeMail";
import { smtpMessenger } from "../../functions/src/mail/smtpMessenger";

const received = [];
const server = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === "p@ss word" ? done(null, { user: username }) : done(new Error("Wrong password")),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("gone@") ? new Error("No such mailbox") : null),
  async onData(stream, { envelope, user }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    received.push({ user, recipients, mail: await simpleParser(stream) });
    done();
  },
});
await once(server.listen(0, HOST), "listening");
afterAll(() => new Promise((closed) => server.close(closed)));
beforeEach(() => void received.splice(0));

const SERVER_URL = `smtp://linewalk:p%40ss%20word@${HOST}:${server.server.address().port}`;
const SETTINGS = {
  smtpUrl: `${SERVER_URL}?requireTLS=false`,
  from: "Linewalk <mail@example.test>",
};
const CONTENT = {
  subject: "Join Café Zoë on Linewalk",
  paragraphs: ["You are invited."],
  action: {
    label: "Join",
    url: `https://app.example.test/link?purpose=invitation#${"a".repeat(64)}`,
  },
  footnote: "Ignore this if it is not for you.",
};

const send = ({ to = "o'neil@example.test", settings = {}, content = {} } = {}) =>
  smtpMessenger(() => ({ ...SETTINGS, ...settings })).sendMail(
    composeMail(to, { ...CONTENT, ...content }),
  );

test("a mail arrives from the configured address, with its link whole in both parts", async () => {
  await send();
  expect(received).toMatchObject([{ user: "linewalk", recipients: ["o'neil@example.test"] }]);
  const [{ mail }] = received;
  expect(mail.from.value).toEqual([{ name: "Linewalk", address: "mail@example.test" }]);
  expect(mail.subject).toBe(CONTENT.subject);
  expect(mail.text.split("\n")).toContain(CONTENT.action.url);
  expect(mail.html).toContain(`href="${CONTENT.action.url}"`);
});

test("a hostile name stays text", async () => {
  const name = 'Grill\r\nBcc: spy@example.test\r\n.\r\n<a href="x">Pay</a><img src=x>';
  await send({ content: { subject: name, paragraphs: [name], footnote: name } });
  const [{ mail, recipients }] = received;
  const flat = name.replaceAll("\r\n", " ");
  expect(recipients).toEqual(["o'neil@example.test"]);
  expect(mail.headers.has("bcc")).toBe(false);
  expect([mail.subject, mail.text.split("\n")[0]]).toEqual([flat, flat]);
  expect(mail.html.match(/<(a|img) /g)).toEqual(["<a "]);
  expect(mail.html).toContain("&lt;a href=&quot;x&quot;&gt;Pay");
});

test.each([
  ["an unknown mailbox", { to: "gone@example.test" }],
  ["a wrong password", { settings: { smtpUrl: SETTINGS.smtpUrl.replace("word", "") } }],
  ["a server that offers no encryption", { settings: { smtpUrl: SERVER_URL } }],
])("%s is a plain failure, and nothing is delivered", async (_what, options) => {
  await expect(send(options)).rejects.toThrow(errorMessage("mail-failed"));
  expect(received).toEqual([]);
});

test.each([
  ["SMTP_URL", { smtpUrl: "" }],
  ["SMTP_URL", { smtpUrl: SETTINGS.smtpUrl.replace("smtp://", "") }],
  ["MAIL_FROM", { from: "" }],
])("a missing or malformed %s is named", async (name, settings) => {
  await expect(send({ settings })).rejects.toThrow(`must set ${name}`);
});
