import { CommonActions } from '@react-navigation/native';

/** Returns the action that leaves only the tabs under the screen, so that closing it returns to them. */
export const showOverTabs = (name, params) => state =>
  CommonActions.reset({
    ...state,
    index: 1,
    routes: [state.routes[0], { name, params }],
  });
