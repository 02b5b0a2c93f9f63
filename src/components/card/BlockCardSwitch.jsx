import { useTranslation } from 'react-i18next';
import {
  useBlockCardMutation,
  useUnblockCardMutation,
} from '../../api/cardApi';
import useIsOnline from '../../hooks/useIsOnline';
import usePlatform from '../../hooks/usePlatform';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import SwitchRow from '../common/SwitchRow';

/** The switch moves only once the server has confirmed, so it never shows a block that failed. */
export default function BlockCardSwitch({ card }) {
  const { t } = useTranslation('card');
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const blockMutation = useBlockCardMutation();
  const unblockMutation = useUnblockCardMutation();
  const isBlocked = card.status === 'blocked';
  const [toggleBlock, { error, isLoading }] = isBlocked
    ? unblockMutation
    : blockMutation;
  const [, previousToggle] = isBlocked ? blockMutation : unblockMutation;

  async function handleValueChange() {
    // Its reply may have been lost, and that error must not return with the old status.
    previousToggle.reset();
    const result = await toggleBlock();
    haptics.triggerFeedback(result.error ? 'error' : 'success');
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon={isBlocked ? 'lock' : 'lock-outline'}
          tone={isBlocked ? 'error' : 'primary'}
          title={t('block.title')}
          subtitle={t(
            `block.${isLoading ? 'changing' : 'status'}.${card.status}`,
          )}
          value={isBlocked}
          disabled={!isOnline || isLoading}
          onValueChange={handleValueChange}
        />
      </Card>
      <ErrorNotice error={error} />
    </>
  );
}
