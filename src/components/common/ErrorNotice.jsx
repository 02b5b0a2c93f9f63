import useErrorMessage from '../../hooks/useErrorMessage';
import Notice from './Notice';

/** The reason why a write failed. Renders nothing without `error`. */
export default function ErrorNotice({ error, ...noticeProps }) {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Notice tone="error" message={getErrorMessage(error)} {...noticeProps} />
  ) : null;
}
