function createErrorResponse(status, code, message, details = {}) {
  return { status, body: { code, message, fields: {}, ...details } };
}

const NOT_FOUND = createErrorResponse(404, 'not_found', "We couldn't find that.");

module.exports = { createErrorResponse, NOT_FOUND };
