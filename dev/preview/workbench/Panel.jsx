import { useState } from 'react';

/** `children` receives `runAction`, which shows its action's error or text result. */
export default function Panel({ title, children }) {
  const [isRunning, setIsRunning] = useState(false);
  const [message, setMessage] = useState(null);

  async function runAction(action) {
    setIsRunning(true);
    setMessage(null);
    try {
      const result = await action();
      if (typeof result === 'string') {
        setMessage({ role: 'status', text: result });
      }
    } catch (error) {
      setMessage({ role: 'alert', text: error.message });
    }
    setIsRunning(false);
  }

  return (
    <fieldset disabled={isRunning} aria-label={title}>
      <h2>{title}</h2>
      {children(runAction)}
      {message && <p role={message.role}>{message.text}</p>}
    </fieldset>
  );
}
