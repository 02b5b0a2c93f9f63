import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSetSessionEndTimeMutation } from '../../api/generated/api';
import { cacheSession } from '../../api/sessionsApi';
import { SIZE } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import AppText from '../common/AppText';
import ModalSheet from '../common/ModalSheet';
import SubmitButton from '../common/SubmitButton';
import WriteNotice from '../common/WriteNotice';
import EndTimePicker from './EndTimePicker';

/** Sets, extends or removes the end time of an active parking session. Mounted while open. */
export default function EndTimeSheet({ session, onDismiss }) {
  const { t } = useTranslation('sessions');
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [setSessionEndTime, { error, isLoading }] =
    useSetSessionEndTimeMutation();
  const [endTime, setEndTime] = useState({
    presetId: null,
    endsAt: session.endsAt,
  });

  async function saveEndTime() {
    const { data } = await setSessionEndTime({
      sessionId: session.id,
      sessionEndTimeRequest: { endsAt: endTime.endsAt },
    });
    haptics.triggerFeedback(data ? 'success' : 'error');
    if (data) {
      dispatch(cacheSession(data));
      onDismiss();
    }
  }

  return (
    <ModalSheet
      isVisible
      title={t('endTime.title')}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          label={t('common:actions.save')}
          disabled={endTime.endsAt === session.endsAt}
          isLoading={isLoading}
          onPress={saveEndTime}
        />
      }
    >
      <View style={styles.picker}>
        <EndTimePicker
          value={endTime}
          extendsFrom={session.endsAt}
          onChange={setEndTime}
        />
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(endTime.endsAt ? 'endTime.onHint' : 'endTime.offHint')}
      </AppText>
      <WriteNotice error={error} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SIZE.screenPadding, marginVertical: -8 },
});
