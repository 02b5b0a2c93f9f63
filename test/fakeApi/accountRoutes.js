import { createId } from './createId';
import { FakeApiError } from './FakeApiError';

const COMPANY = { companyId: createId(), companyName: 'Voorbeeld B.V.' };

export const createUser = overrides => ({
  id: createId(),
  email: 'sanne@voorbeeld.nl',
  name: 'Sanne Visser',
  ...COMPANY,
  role: 'driver',
  locale: 'en',
  bgLocation: false,
  hasPassword: true,
  ...overrides,
});

export const createState = () => ({
  user: createUser(),
  password: 'correct horse',
  inviteCode: 'RITPAS42',
  accessToken: createId(),
  // The newest token, and its predecessor until the newest has been used.
  refreshTokens: [createId()],
  magicLinks: [],
});

function issueTokens(state, usedRefreshToken) {
  state.accessToken = createId();
  state.refreshTokens = [createId(), usedRefreshToken].filter(Boolean);
  return {
    accessToken: state.accessToken,
    refreshToken: state.refreshTokens[0],
  };
}

export function revokeTokens(state) {
  state.accessToken = null;
  state.refreshTokens = [];
}

export const handlers = {
  checkHealth: () => undefined,

  signIn({ state, body }) {
    if (body.email !== state.user.email || body.password !== state.password) {
      throw new FakeApiError(401, 'invalid_credentials');
    }
    return issueTokens(state);
  },

  refreshTokens({ state, token }) {
    if (!state.refreshTokens.includes(token)) {
      throw new FakeApiError(401, 'unauthenticated');
    }
    return issueTokens(state, token);
  },

  requestMagicLink({ state, body }) {
    state.magicLinks.push({ ...body, code: createId() });
  },

  redeemMagicLink({ state, body }) {
    const link = state.magicLinks.find(({ code }) => code === body.code);
    if (!link) {
      throw new FakeApiError(422, 'invalid_magic_link');
    }
    state.magicLinks = state.magicLinks.filter(other => other !== link);
    if (link.email !== state.user.email) {
      state.user = createUser({
        email: link.email,
        locale: link.locale,
        name: null,
        companyId: null,
        companyName: null,
        hasPassword: false,
      });
    }
    state.isPasswordResetAllowed = link.purpose === 'reset_password';
    return { ...issueTokens(state), purpose: link.purpose };
  },

  linkCompany({ state, body }) {
    if (
      body.inviteCode.replace(/[\s-]/g, '').toUpperCase() !== state.inviteCode
    ) {
      throw new FakeApiError(422, 'invalid_invite_code');
    }
    return Object.assign(state.user, COMPANY);
  },

  setPassword({ state, body }) {
    const needsCurrentPassword =
      state.user.hasPassword && !state.isPasswordResetAllowed;
    if (needsCurrentPassword && body.currentPassword !== state.password) {
      throw new FakeApiError(422, 'incorrect_password');
    }
    state.password = body.newPassword;
    state.user.hasPassword = true;
  },

  getMe: ({ state }) => state.user,
  updateMe: ({ state, body }) => Object.assign(state.user, body),
  signOut: ({ state }) => revokeTokens(state),
  deleteAccount: ({ state }) => revokeTokens(state),
};
