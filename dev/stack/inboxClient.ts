export interface InboxMessage {
  id: number;
  recipients: string[];
  subject: string;
  text: string;
  attachmentNames: string[];
  receivedAt: string;
}

/** Returns the received messages, newest first. */
export async function fetchMessages(inboxUrl: string): Promise<InboxMessage[]> {
  const response = await fetch(inboxUrl);
  return response.json();
}

export function getSignInCode(message: InboxMessage): string | undefined {
  return /^(\d{6}) is your/.exec(message.subject)?.[1];
}
