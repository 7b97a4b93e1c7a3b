const { randomUUID } = require('node:crypto');
const { createGuide } = require('./guide');
const { createErrorResponse, NOT_FOUND } = require('./responses');

const WRONG_PASSWORD = createErrorResponse(
  401,
  'invalid_credentials',
  "That e-mail and password don't match.",
);

/** Keeps the accounts and their tokens, and returns their handlers by operationId. */
function createAccountStore(guideSchema) {
  const accountsByEmail = new Map();
  const emailsByToken = new Map();

  function issueToken(status, { user }) {
    const token = randomUUID();
    emailsByToken.set(token, user.email);
    return { status, body: { token, user } };
  }

  function signUp({ body: { email, password } }) {
    if (accountsByEmail.has(email)) {
      const message = 'That e-mail already has an account.';
      return createErrorResponse(409, 'email_taken', message, { fields: { email: message } });
    }
    const user = {
      id: randomUUID(),
      email,
      createdAt: new Date().toISOString(),
      subscriptionStatus: 'none',
      subscriptionRenewsAt: null,
      isEntitled: false,
    };
    accountsByEmail.set(email, { user, password, guide: createGuide(guideSchema) });
    return issueToken(201, { user });
  }

  function signIn({ body: { email, password } }) {
    const account = accountsByEmail.get(email);
    return account?.password === password ? issueToken(200, account) : WRONG_PASSWORD;
  }

  function signOut({ token }) {
    emailsByToken.delete(token);
    return { status: 204 };
  }

  function deleteAccount({ account, body }) {
    if (body.password !== account.password) return WRONG_PASSWORD;
    accountsByEmail.delete(account.user.email);
    return { status: 204 };
  }

  function setSubscription({ email, status }) {
    const account = accountsByEmail.get(email);
    if (!account) return NOT_FOUND;
    account.user.subscriptionStatus = status;
    account.user.isEntitled = status === 'active' || status === 'trialing';
    return { status: 204 };
  }

  return {
    findAccount: (token) => accountsByEmail.get(emailsByToken.get(token)),
    setSubscription,
    handlers: {
      signUp,
      signIn,
      signOut,
      deleteAccount,
      getCurrentUser: ({ account }) => ({ status: 200, body: account.user }),
      getGuide: ({ account }) => ({ status: 200, body: account.guide }),
    },
  };
}

module.exports = { createAccountStore };
