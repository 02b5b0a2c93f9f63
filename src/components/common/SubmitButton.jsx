import useIsOnline from '../../hooks/useIsOnline';
import Button from './Button';

/** A Button for a write, which is disabled while offline. */
export default function SubmitButton({ disabled = false, ...buttonProps }) {
  const isOnline = useIsOnline();
  return <Button disabled={disabled || !isOnline} {...buttonProps} />;
}
