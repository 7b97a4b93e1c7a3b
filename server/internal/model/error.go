package model

import "errors"

// ErrorCode is one of the codes of the Error schema in openapi.yaml.
type ErrorCode string

// The reasons for which a request is refused.
const (
	CodeInvalidRequest       ErrorCode = "invalid_request"
	CodeLimitExceeded        ErrorCode = "limit_exceeded"
	CodeUnauthenticated      ErrorCode = "unauthenticated"
	CodeInvalidCredentials   ErrorCode = "invalid_credentials"
	CodePINRequired          ErrorCode = "pin_required"
	CodeWrongPIN             ErrorCode = "wrong_pin"
	CodeSubscriptionRequired ErrorCode = "subscription_required"
	CodeForbidden            ErrorCode = "forbidden"
	CodeNotFound             ErrorCode = "not_found"
	CodeMethodNotAllowed     ErrorCode = "method_not_allowed"
	CodeVersionConflict      ErrorCode = "version_conflict"
	CodeEmailTaken           ErrorCode = "email_taken"
	CodeStateConflict        ErrorCode = "state_conflict"
	CodeLinkInactive         ErrorCode = "link_inactive"
	CodePayloadTooLarge      ErrorCode = "payload_too_large"
	CodePINLocked            ErrorCode = "pin_locked"
	CodeRateLimited          ErrorCode = "rate_limited"
	CodeInternal             ErrorCode = "internal"
	CodeUnavailable          ErrorCode = "unavailable"
)

// Errors that several use cases return.
var (
	ErrNotFound        = NewError(CodeNotFound, "We couldn't find that. It may have been deleted.")
	ErrUnauthenticated = NewError(CodeUnauthenticated, "Please sign in again.")
	ErrUnavailable     = NewError(CodeUnavailable, "Backsoon can't do that right now. Please try again in a moment.")
)

// Error is a refusal whose Message and Fields can be shown to the user.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields maps the path of each invalid field, such as "vaccines.0.name", to its message.
	Fields map[string]string
	// Current is the stored record, with CodeVersionConflict.
	Current Record
	// TriesLeft is set with CodeWrongPIN.
	TriesLeft *int
}

// NewError returns a refusal of the whole request.
func NewError(code ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewFieldError returns a refusal caused by one invalid field.
func NewFieldError(field, message string) *Error {
	return &Error{Code: CodeInvalidRequest, Message: message, Fields: map[string]string{field: message}}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// HasErrorCode reports whether err is, or wraps, an Error with code.
func HasErrorCode(err error, code ErrorCode) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Code == code
}
