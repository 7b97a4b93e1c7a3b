package api

import (
	"context"
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

var statusByErrorCode = map[model.ErrorCode]int{
	model.CodeInvalidRequest:       http.StatusBadRequest,
	model.CodeLimitExceeded:        http.StatusBadRequest,
	model.CodeUnauthenticated:      http.StatusUnauthorized,
	model.CodeInvalidCredentials:   http.StatusUnauthorized,
	model.CodePINRequired:          http.StatusUnauthorized,
	model.CodeWrongPIN:             http.StatusUnauthorized,
	model.CodeSubscriptionRequired: http.StatusPaymentRequired,
	model.CodeForbidden:            http.StatusForbidden,
	model.CodeNotFound:             http.StatusNotFound,
	model.CodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	model.CodeVersionConflict:      http.StatusConflict,
	model.CodeEmailTaken:           http.StatusConflict,
	model.CodeStateConflict:        http.StatusConflict,
	model.CodeLinkInactive:         http.StatusGone,
	model.CodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	model.CodePINLocked:            http.StatusLocked,
	model.CodeRateLimited:          http.StatusTooManyRequests,
	model.CodeInternal:             http.StatusInternalServerError,
	model.CodeUnavailable:          http.StatusServiceUnavailable,
}

var (
	errUnreadableRequest = model.NewError(model.CodeInvalidRequest, "We couldn't read that request. Please try again.")
	errInternal          = model.NewError(model.CodeInternal, "Something went wrong on our side. Please try again.")
)

// refusalByEchoStatus translates the errors that Echo itself returns.
var refusalByEchoStatus = map[int]*model.Error{
	http.StatusBadRequest:           errUnreadableRequest,
	http.StatusUnsupportedMediaType: errUnreadableRequest,
	http.StatusForbidden:            model.NewError(model.CodeForbidden, "That isn't allowed."),
	http.StatusNotFound:             model.ErrNotFound,
	http.StatusMethodNotAllowed:     model.NewError(model.CodeMethodNotAllowed, "That action isn't available here."),
}

// ConvertError returns what the user may see of err.
func ConvertError(err error) *model.Error {
	if refusal, isRefusal := errors.AsType[*model.Error](err); isRefusal {
		return refusal
	}
	if refusal := refusalByEchoStatus[echo.StatusCode(err)]; refusal != nil {
		return refusal
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return model.ErrUnavailable
	}
	return errInternal
}

// GetErrorStatus returns the HTTP status that answers err.
func GetErrorStatus(err error) int {
	return statusByErrorCode[ConvertError(err).Code]
}

func handleError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	// A failed write means that the client has gone, so there is nobody to tell.
	_ = writeRefusal(c, ConvertError(err), nil)
}

// writeRefusal answers with the Error schema. current is the encoded record of a version conflict.
func writeRefusal(c *echo.Context, refusal *model.Error, current any) error {
	fields := refusal.Fields
	if fields == nil {
		fields = map[string]string{}
	}
	return c.JSON(statusByErrorCode[refusal.Code], struct {
		contract.Error
		Current any `json:"current,omitempty"`
	}{
		Error: contract.Error{
			Code: contract.ErrorCode(refusal.Code), Message: refusal.Message, Fields: fields, TriesLeft: refusal.TriesLeft,
		},
		Current: current,
	})
}
