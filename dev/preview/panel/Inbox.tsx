import { useEffect, useState } from 'react';
import { formatTime } from '../../../src/domain/formatDate';
import { fetchMessages, getSignInCode, type InboxMessage } from '../../stack/inboxClient';
import { INBOX_PATH } from '../settings';

const POLL_INTERVAL_MS = 1000;

function useMessages(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchMessages(INBOX_PATH).then(setMessages, () => setMessages([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages;
}

function Message({ message }: { message: InboxMessage }) {
  return (
    <details className="message">
      <summary>
        <strong>{message.subject}</strong>
        <small>
          {formatTime(message.receivedAt)} · {message.recipients.join(', ')}
        </small>
      </summary>
      <p>{message.text.trim()}</p>
      {message.attachmentNames.length > 0 && <p>Attached: {message.attachmentNames.join(', ')}</p>}
    </details>
  );
}

export function Inbox({ onUseCode }: { onUseCode(code: string): void }) {
  const messages = useMessages();
  const codeMessage = messages.find(getSignInCode);
  const code = codeMessage && getSignInCode(codeMessage);

  return (
    <section>
      <h2>Inbox</h2>
      <div className="latest-code">
        <span>
          <strong>{code ?? '––––––'}</strong>
          <small>{codeMessage?.recipients.join(', ') ?? 'The sign-in code appears here'}</small>
        </span>
        {code && <button onClick={() => onUseCode(code)}>Use code</button>}
      </div>
      {messages.length > 0 && (
        <details className="messages">
          <summary>All messages ({messages.length})</summary>
          {messages.map(message => (
            <Message key={message.id} message={message} />
          ))}
        </details>
      )}
    </section>
  );
}
