export interface Sms {
  to: string;
  text: string;
}

export interface Mail extends Sms {
  subject: string;
  html: string;
}

/** Delivers the server's messages. A message that was not taken rejects with "mail-failed". */
export interface Messenger {
  sendMail(mail: Mail): Promise<void>;
  /** Present where the operator has an SMS gateway. */
  sendSms?(sms: Sms): Promise<void>;
}
