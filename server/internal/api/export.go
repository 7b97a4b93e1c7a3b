package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/service"
)

func (h *handlers) exportAccount(c *echo.Context) error {
	user := GetPrincipal(c).User
	export, err := h.service.ExportAccount(c.Request().Context(), user.ID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.AccountExport{
		ExportedAt: h.service.Now(),
		User:       h.encodeUser(user),
		Guide:      encodeGuide(export.Guide),
		ShareLinks: mapSlice(export.Sharing.ShareLinks, h.encodeShareLink),
		Sessions:   mapSlice(export.Sharing.Sessions, h.encodeCareSession),
		Entries:    mapSlice(export.Sharing.Entries, EncodeLogEntry),
		Doses:      mapSlice(export.Sharing.Doses, encodeDose),
		Photos:     mapSlice(export.Photos, encodeExportedPhoto),
	})
}

func encodeExportedPhoto(photo service.ExportedPhoto) contract.ExportedPhoto {
	return contract.ExportedPhoto{ChildID: photo.ChildID, Jpeg: photo.Content}
}
