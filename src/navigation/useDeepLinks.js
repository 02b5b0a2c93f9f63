import { getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import usePlatform from '../hooks/usePlatform';
import { magicLinkOpened } from '../store/slices/authSlice';
import { SCREENS_BY_STAGE } from './screensByStage';

const linkedScreens = SCREENS_BY_STAGE.linked.filter(screen => screen.path);

const LINK_CONFIG = {
  screens: {
    MagicLink: 'sign-in',
    ...Object.fromEntries(linkedScreens.map(({ name, path }) => [name, path])),
  },
};

function parseRoute(url, prefixes) {
  const prefix = prefixes.find(candidate => url?.startsWith(candidate));
  return (
    prefix && getStateFromPath(url.slice(prefix.length), LINK_CONFIG)?.routes[0]
  );
}

/**
 * Opens the link that launched the app and every later one. A magic link goes to the auth state;
 * a link to a screen waits until `canNavigate`, so that it survives loading and signing in.
 */
export default function useDeepLinks(navigationRef, canNavigate) {
  const dispatch = useDispatch();
  const { config, links, crashReporter } = usePlatform();
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    function openLink(url) {
      const route = parseRoute(url, config.linkPrefixes);
      if (route?.name === 'MagicLink') {
        dispatch(magicLinkOpened(route.params?.code || null));
      } else if (route) {
        setPendingRoute(route);
      }
    }

    links
      .getInitialUrl()
      .then(openLink)
      .catch(error => crashReporter.captureException(error));
    return links.subscribe(openLink);
  }, [config, links, crashReporter, dispatch]);

  useEffect(() => {
    if (pendingRoute && canNavigate) {
      navigationRef.navigate(pendingRoute.name, pendingRoute.params);
      setPendingRoute(null);
    }
  }, [navigationRef, pendingRoute, canNavigate]);
}
