const { createAccountStore } = require('./accounts');
const { handlePhotoChange, handleRecordRequest } = require('./guide');
const { createErrorResponse, NOT_FOUND } = require('./responses');

/**
 * An API with the server's routes and no database. It keeps accounts and guide records, and
 * answers every other operation from the examples in the contract.
 *
 * @param contract The result of `loadContract()`.
 * @param overrides Handlers by operationId that run first. One that returns undefined passes on.
 */
function createMemoryApi(contract, overrides = {}) {
  const guideSchema = contract.definition.components.schemas.Guide;
  const accounts = createAccountStore(guideSchema);
  const handlers = {
    ...accounts.handlers,
    uploadChildPhoto: handlePhotoChange,
    deleteChildPhoto: handlePhotoChange,
  };

  function findRefusal(operation, rawRequest, account) {
    if (operation.security.length > 0 && !account) {
      return createErrorResponse(401, 'unauthenticated', 'Sign in again to continue.');
    }
    if (operation.responses[402] && !account.user.isEntitled) {
      return createErrorResponse(402, 'subscription_required', 'Subscribe to make changes.');
    }
    // This server does not parse uploads.
    if (operation.requestBody?.content['multipart/form-data']) return undefined;
    const [error] = contract.validateRequest(rawRequest, operation).errors ?? [];
    return error && createErrorResponse(400, 'invalid_request', error.message);
  }

  function answerFromExample({ operationId, responses }) {
    const { status, mock } = contract.mockResponseForOperation(operationId);
    return { status, body: responses[status]?.content && mock };
  }

  /** Takes `{ method, path, query, headers, body }` and resolves to `{ status, body }`. */
  async function handleRequest(rawRequest) {
    if (rawRequest.path === '/dev/subscriptions') return accounts.setSubscription(rawRequest.body);
    const operation = contract.router.matchOperation(rawRequest);
    if (!operation) return NOT_FOUND;

    const token = rawRequest.headers.authorization?.replace('Bearer ', '');
    const account = accounts.findAccount(token);
    const request = { ...contract.router.parseRequest(rawRequest, operation), token, account };
    return (
      findRefusal(operation, rawRequest, account) ??
      (await overrides[operation.operationId]?.(request)) ??
      handlers[operation.operationId]?.(request) ??
      handleRecordRequest(guideSchema, account?.guide, operation.path, request) ??
      answerFromExample(operation)
    );
  }

  return { handleRequest };
}

module.exports = { createMemoryApi };
