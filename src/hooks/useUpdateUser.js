import { useDispatch } from 'react-redux';
import { api, useUpdateMeMutation } from '../api/generated/api';
import useErrorMessage from './useErrorMessage';
import useToast from './useToast';

/** Returns `updateUser(changes)`, which applies a setting at once and reverts it if saving fails. */
export default function useUpdateUser() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateMe] = useUpdateMeMutation();

  return async function updateUser(changes) {
    const patch = dispatch(
      api.util.updateQueryData('getMe', undefined, user =>
        Object.assign(user, changes),
      ),
    );
    const { error } = await updateMe({ updateUserRequest: changes });
    if (error) {
      patch.undo();
      showToast(getErrorMessage(error), 'error');
    }
  };
}
