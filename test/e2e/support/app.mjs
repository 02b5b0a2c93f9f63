/** `apiPath` is a path of the API, such as '/me/budgets', or a RegExp on that path. */
function createUrlMatcher(apiPath) {
  return ({ pathname }) => {
    const path = pathname.match(/^\/api(\/.*)/)?.[1] ?? '';
    return apiPath instanceof RegExp ? apiPath.test(path) : path === apiPath;
  };
}

/** Operates the simulated phone in `page`. */
export function createApp(page, { hasSystemBars, language }) {
  const setDeviceState = changes =>
    page.evaluate(value => window.device.updateState(value), changes);

  /** Resolves to a function that removes `handler` again. */
  async function interceptRequests(apiPath, handler) {
    const matchesUrl = createUrlMatcher(apiPath);
    await page.route(matchesUrl, handler);
    return () => page.unroute(matchesUrl, handler);
  }

  const editReplies = (apiPath, editBody) =>
    interceptRequests(apiPath, async route => {
      const response = await route.fetch();
      const json = editBody(await response.json());
      await route.fulfill({ response, json });
    });

  async function restart({ link } = {}) {
    const query = new URLSearchParams({
      ...(hasSystemBars && { systemBars: '' }),
      ...(link && { link }),
    });
    await page.goto(`/?${query}`);
    await page.waitForFunction(() => window.device);
  }

  return {
    /** Launches the app: signed in as `user`, with `deviceState`, or from `link`. */
    async open({ user, deviceState = {}, link } = {}) {
      if (user?.isSeeded) {
        // A seeded account is shared, so its stored language must not change.
        await editReplies('/me', me => ({ ...me, locale: language }));
      }
      // Any document of the preview's origin gives access to its localStorage.
      await page.goto('/control/health');
      await page.evaluate(
        items =>
          Object.entries(items).forEach(([key, value]) =>
            localStorage.setItem(key, JSON.stringify(value)),
          ),
        { device: deviceState, ...(user && { keychain: user.tokens }) },
      );
      await restart({ link });
    },
    restart,
    openTab: name => page.getByRole('tab', { name }).click(),
    openLink: url =>
      page.evaluate(value => window.device.deliverLink(value), url),
    getDeviceState: () => page.evaluate(() => window.device.getState()),
    setDeviceState,
    setOffline: isAirplaneMode => setDeviceState({ isAirplaneMode }),

    stallRequests: apiPath => interceptRequests(apiPath, () => {}),
    failRequests: (apiPath, { status = 500, code = 'internal_error' } = {}) =>
      interceptRequests(apiPath, route =>
        route.fulfill({ status, json: { code, message: code } }),
      ),
    editReplies,
  };
}
