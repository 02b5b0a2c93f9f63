import { useTranslation } from 'react-i18next';
import { useRequestMagicLinkMutation } from '../api/generated/api';

/** Returns `sendLink`, which resolves to whether the server accepted it, and the request's state. */
export default function useMagicLinkRequest() {
  const { i18n } = useTranslation();
  const [requestMagicLink, request] = useRequestMagicLinkMutation();

  async function sendLink({ email, purpose }) {
    const { error } = await requestMagicLink({
      magicLinkRequest: { email, purpose, locale: i18n.language },
    });
    return !error;
  }

  return [sendLink, request];
}
