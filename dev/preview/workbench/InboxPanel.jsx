import { useEffect, useState } from 'react';
import Panel from './Panel';

const VISIBLE_MESSAGE_COUNT = 3;

function useNewMessages() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const events = new EventSource('/simulators/mail/control/events');
    events.onmessage = ({ data }) =>
      setMessages(olderMessages => [JSON.parse(data), ...olderMessages]);
    return () => events.close();
  }, []);
  return messages;
}

export default function InboxPanel({ onOpenSignInLink }) {
  const messages = useNewMessages().slice(0, VISIBLE_MESSAGE_COUNT);

  const openMessageLink = ({ link, isSignInLink }) =>
    isSignInLink ? onOpenSignInLink(link) : window.open(link);

  return (
    <Panel title="Inbox">
      {() => (
        <>
          {messages.map(message => (
            <button
              key={message.id}
              className="item"
              onClick={() => openMessageLink(message)}
            >
              {message.subject}
              <small>{message.to}</small>
            </button>
          ))}
          <small>
            New e-mail appears here; click it to open its link.{' '}
            <a href="/simulators/mail/" target="_blank">
              All messages
            </a>
          </small>
        </>
      )}
    </Panel>
  );
}
