export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with an `ApiError` if the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}
