import { useSelector } from 'react-redux';
import { useGetMeQuery } from '../api/generated/api';
import {
  selectAuthStatus,
  selectIsPasswordResetPending,
  selectMagicLinkCode,
} from '../store/slices/authSlice';
import { selectHasOtherUserDrafts } from '../store/slices/draftOwnerSlice';

function selectUserStage(state, user) {
  if (selectHasOtherUserDrafts(state, user.id)) {
    return 'otherUserDrafts';
  }
  if (selectIsPasswordResetPending(state)) {
    return 'passwordReset';
  }
  if (!user.name) {
    return 'unnamed';
  }
  return user.companyId ? 'linked' : 'unlinked';
}

function selectStageWithoutUser(state, hasUserQueryFailed) {
  switch (selectAuthStatus(state)) {
    case 'restoreFailed':
      return 'restoreFailed';
    case 'signedOut':
      return selectMagicLinkCode(state) ? 'magicLinkOpened' : 'signedOut';
    default:
      return hasUserQueryFailed ? 'userUnavailable' : 'loading';
  }
}

/** Returns the signed-in user, if any, and the step between launch and the tabs that they are at. */
export default function useAccountStage() {
  const isSignedIn = useSelector(selectAuthStatus) === 'signedIn';
  const { user, hasFailed } = useGetMeQuery(undefined, {
    skip: !isSignedIn,
    // The root navigator must not re-render for every refetch.
    selectFromResult: ({ currentData, isError }) => ({
      user: currentData,
      hasFailed: isError && !currentData,
    }),
  });
  const stage = useSelector(state =>
    user
      ? selectUserStage(state, user)
      : selectStageWithoutUser(state, hasFailed),
  );

  return { stage, user };
}
