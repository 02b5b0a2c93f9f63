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
  const [blockCard, blockState] = useBlockCardMutation();
  const [unblockCard, unblockState] = useUnblockCardMutation();
  const isBlocked = card.status === 'blocked';
  const { error, isLoading } = isBlocked ? unblockState : blockState;

  async function handleValueChange() {
    // The error of a lost reply must not reappear when the status changes back.
    blockState.reset();
    unblockState.reset();
    const result = await (isBlocked ? unblockCard() : blockCard());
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
