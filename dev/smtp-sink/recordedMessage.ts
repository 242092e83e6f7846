export interface RecordedMessage {
  id: string;
  /** The envelope recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
  messageId: string;
  receivedAt: string;
}
