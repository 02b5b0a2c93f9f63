import { getStateFromPath } from '@react-navigation/native';
import { magicLinkOpened } from '../store/slices/authSlice';
import { routeRequested } from '../store/slices/linksSlice';
import { SCREENS_BY_STAGE } from './screensByStage';

const screensWithPath = SCREENS_BY_STAGE.linked.filter(screen => screen.path);

const LINK_CONFIG = {
  screens: {
    MagicLink: 'sign-in',
    ...Object.fromEntries(
      screensWithPath.map(({ name, path }) => [name, path]),
    ),
  },
};

function parseRoute(url, prefixes) {
  const prefix = prefixes.find(candidate => url?.startsWith(candidate));
  return (
    prefix && getStateFromPath(url.slice(prefix.length), LINK_CONFIG)?.routes[0]
  );
}

/** Stores the link that launched the app, and every later one. Returns the stop function. */
export const startLinkListener =
  () =>
  (dispatch, getState, { platform: { config, links, crashReporter } }) => {
    function handleUrl(url) {
      const route = parseRoute(url, config.linkPrefixes);
      if (!route) {
        return;
      }
      if (route.name !== 'MagicLink') {
        dispatch(routeRequested(route));
      } else if (typeof route.params?.code === 'string') {
        dispatch(magicLinkOpened(route.params.code));
      }
    }

    links
      .getInitialUrl()
      .then(handleUrl)
      .catch(error => crashReporter.captureException(error));
    return links.subscribe(handleUrl);
  };
