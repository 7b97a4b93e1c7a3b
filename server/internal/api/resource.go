package api

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

var errVersionRequired = model.NewFieldError("version", "Reload this and try again, so that no newer change is lost.")

// resource is the handler set that every collection and singleton shares.
// Input and Output are the contract's types for the record T.
type resource[Input, Output, T any, P model.RecordPointer[T]] struct {
	records    service.Records[T, P]
	applyInput func(Input, *T) error
	encode     func(T) Output
}

// recordReference holds the fields that every resource's input shares.
type recordReference struct {
	ID      uuid.UUID `json:"id"`
	Version *int      `json:"version"`
}

func newResource[Input, Output, T any, P model.RecordPointer[T]](
	h *handlers, applyInput func(Input, *T) error, encode func(T) Output,
) resource[Input, Output, T, P] {
	return resource[Input, Output, T, P]{records: service.NewRecords[T, P](h.service), applyInput: applyInput, encode: encode}
}

func (r resource[Input, Output, T, P]) registerCollection(router *Router, path string) {
	router.Handle(http.MethodGet, path, r.listRecords)
	router.Handle(http.MethodPost, path, r.createRecord)
	router.Handle(http.MethodGet, path+"/{id}", r.getRecord)
	router.Handle(http.MethodPut, path+"/{id}", r.updateRecord)
	router.Handle(http.MethodDelete, path+"/{id}", r.deleteRecord)
}

func (r resource[Input, Output, T, P]) registerSingleton(router *Router, path string) {
	router.Handle(http.MethodGet, path, r.getSingleton)
	router.Handle(http.MethodPut, path, r.updateSingleton)
}

func (r resource[Input, Output, T, P]) listRecords(c *echo.Context) error {
	records, err := r.records.List(c.Request().Context(), GetUserID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string][]Output{"items": mapSlice(records, r.encode)})
}

func (r resource[Input, Output, T, P]) getRecord(c *echo.Context) error {
	record, err := r.records.Get(c.Request().Context(), GetUserID(c), GetPathID(c))
	return r.writeResult(c, http.StatusOK, record, err)
}

func (r resource[Input, Output, T, P]) createRecord(c *echo.Context) error {
	id, change, err := r.decodeChange(c)
	if err != nil {
		return err
	}
	record, err := r.records.Create(c.Request().Context(), GetUserID(c), id, change)
	return r.writeResult(c, http.StatusCreated, record, err)
}

func (r resource[Input, Output, T, P]) updateRecord(c *echo.Context) error {
	_, change, err := r.decodeChange(c)
	if err != nil {
		return err
	}
	if change.BaseVersion == nil {
		return errVersionRequired
	}
	record, err := r.records.Update(c.Request().Context(), GetUserID(c), GetPathID(c), change)
	return r.writeResult(c, http.StatusOK, record, err)
}

func (r resource[Input, Output, T, P]) deleteRecord(c *echo.Context) error {
	if err := r.records.Delete(c.Request().Context(), GetUserID(c), GetPathID(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (r resource[Input, Output, T, P]) getSingleton(c *echo.Context) error {
	record, err := r.records.GetSingleton(c.Request().Context(), GetUserID(c))
	return r.writeResult(c, http.StatusOK, record, err)
}

func (r resource[Input, Output, T, P]) updateSingleton(c *echo.Context) error {
	_, change, err := r.decodeChange(c)
	if err != nil {
		return err
	}
	record, err := r.records.UpdateSingleton(c.Request().Context(), GetUserID(c), change)
	return r.writeResult(c, http.StatusOK, record, err)
}

func (r resource[Input, Output, T, P]) decodeChange(c *echo.Context) (id uuid.UUID, change service.RecordChange[T], err error) {
	reference, err := DecodeBody[recordReference](c)
	if err != nil {
		return id, change, err
	}
	input, err := DecodeBody[Input](c)
	apply := func(record *T) error { return r.applyInput(input, record) }
	return reference.ID, service.RecordChange[T]{BaseVersion: reference.Version, Apply: apply}, err
}

// writeResult answers with record, or with err. A version conflict carries the stored record.
func (r resource[Input, Output, T, P]) writeResult(c *echo.Context, status int, record T, err error) error {
	if model.HasErrorCode(err, model.CodeVersionConflict) {
		conflict := ConvertError(err)
		return writeRefusal(c, conflict, r.encode(*conflict.Current.(P)))
	}
	if err != nil {
		return err
	}
	return c.JSON(status, r.encode(record))
}
