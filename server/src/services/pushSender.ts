export type PushPriority = 'normal' | 'high';

export interface PushContext {
  id: string;
  companyId: string;
  /** The screen that a tap opens. */
  link: string | null;
  interventionId: string | null;
}

export interface PushSender {
  send(
    userId: string,
    title: string,
    body: string,
    priority: PushPriority,
    context: PushContext,
  ): Promise<void>;
}
