export type Tone = 'orange' | 'blue' | 'green' | 'gray';

/** What an email says. The templates in templates/emails render it as HTML and as text. */
export interface EmailContent {
  subject: string;
  badge?: { text: string; tone: Tone };
  title: string;
  subtitle?: string;
  introduction: string;
  quotation?: { text: string; source: string };
  rows: { label: string; text: string }[];
  action: { label: string; url: string; note?: string };
  /** Tells the recipient why the email was sent. */
  footer: string;
}

export interface Email {
  /** The same on every attempt, so that a mailbox can discard a repeated delivery. */
  id: string;
  recipient: { displayName: string; email: string };
  content: EmailContent;
}
