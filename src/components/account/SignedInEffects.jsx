import { useEffect, useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useCurrentUser from '../../hooks/useCurrentUser';
import i18n from '../../i18n';
import { startRealtime } from '../../services/realtime';
import {
  draftOwnerAssigned,
  selectHasOtherUserDrafts,
} from '../../store/slices/draftOwnerSlice';

/** Mounted once while a user is signed in. */
export default function SignedInEffects() {
  const dispatch = useDispatch();
  const { id, locale, companyId } = useCurrentUser();
  const hasOtherUserDrafts = useSelector(state =>
    selectHasOtherUserDrafts(state, id),
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    if (!hasOtherUserDrafts) {
      dispatch(draftOwnerAssigned(id));
    }
  }, [dispatch, id, hasOtherUserDrafts]);

  useEffect(
    () => (companyId ? dispatch(startRealtime()) : undefined),
    [dispatch, companyId],
  );

  return null;
}
