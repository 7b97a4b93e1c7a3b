package api

import (
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
	"backsoon/server/internal/photo"
)

// multipartOverheadByteCount leaves room for the boundaries and headers around a photo.
const multipartOverheadByteCount = 16 << 10

var errPhotoMissing = model.NewFieldError("photo", "Choose a photo to upload.")

func (h *handlers) getChildPhoto(c *echo.Context) error {
	content, err := h.service.GetChildPhoto(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.Blob(http.StatusOK, photo.ContentType, content)
}

func (h *handlers) uploadChildPhoto(c *echo.Context) error {
	request := c.Request()
	request.Body = http.MaxBytesReader(c.Response(), request.Body, photo.MaximumByteCount+multipartOverheadByteCount)
	// A large part goes to a temporary file, so waiting uploads take no memory.
	form, err := c.MultipartForm()
	if err != nil {
		return convertMultipartError(err)
	}
	defer func() { _ = form.RemoveAll() }()

	parts := form.File["photo"]
	if len(parts) == 0 {
		return errPhotoMissing
	}
	file, err := parts[0].Open()
	if err != nil {
		return err
	}
	defer file.Close()

	child, err := h.service.ReplaceChildPhoto(request.Context(), GetUserID(c), GetPathID(c), io.NewSectionReader(file, 0, parts[0].Size))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, encodeChild(child))
}

func (h *handlers) deleteChildPhoto(c *echo.Context) error {
	child, err := h.service.DeleteChildPhoto(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, encodeChild(child))
}

func convertMultipartError(err error) error {
	if isBodyTooLarge(err) {
		return photo.ErrTooManyBytes
	}
	// A stalled connection or a full disk is worth a retry; a malformed form is not.
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError || errors.Is(err, os.ErrDeadlineExceeded) {
		return errors.Join(model.ErrUnavailable, err)
	}
	return errPhotoMissing
}
