import type { PushPriority } from '../../services/pushSender';

export interface EmailContent {
  channel: 'email';
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments: { fileName: string; fileKey: string }[];
}

export interface PushContent {
  channel: 'push';
  title: string;
  body: string;
  priority: PushPriority;
  link: string | null;
}

export type Content = EmailContent | PushContent | { channel: 'sms'; body: string };

export function summarise(content: Content): string {
  if (content.channel === 'email') return content.subject;
  return content.channel === 'push' ? content.title : content.body;
}
