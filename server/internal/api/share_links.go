package api

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func (h *handlers) listShareLinks(c *echo.Context) error {
	links, err := h.service.ListShareLinks(c.Request().Context(), GetUserID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.ShareLinkList{Items: mapSlice(links, h.encodeShareLink)})
}

func (h *handlers) createShareLink(c *echo.Context) error {
	input, err := DecodeBody[contract.ShareLinkInput](c)
	if err != nil {
		return err
	}
	link, err := h.service.CreateShareLink(c.Request().Context(), GetUserID(c), ConvertShareLinkInput(input))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, h.encodeShareLink(link))
}

func (h *handlers) getShareLink(c *echo.Context) error {
	link, err := h.service.GetShareLink(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeShareLink(link))
}

func (h *handlers) updateShareLink(c *echo.Context) error {
	update, err := DecodeBody[contract.ShareLinkUpdate](c)
	if err != nil {
		return err
	}
	link, err := h.service.UpdateShareLink(c.Request().Context(), GetUserID(c), GetPathID(c), convertShareLinkUpdate(update))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeShareLink(link))
}

func (h *handlers) revokeShareLink(c *echo.Context) error {
	link, err := h.service.RevokeShareLink(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeShareLink(link))
}

func (h *handlers) unlockShareLink(c *echo.Context) error {
	link, err := h.service.UnlockShareLink(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeShareLink(link))
}

// ConvertShareLinkInput reads the body that both creating and previewing a link take.
func ConvertShareLinkInput(input contract.ShareLinkInput) model.ShareLinkInput {
	return model.ShareLinkInput{
		ID: input.ID,
		Selection: model.Selection{
			ChildIDs:           valueOrZero(input.ChildIds),
			PetIDs:             valueOrZero(input.PetIds),
			Sections:           convertSections(input.Sections),
			CareAddress:        valueOrZero(input.CareAddress),
			CareEpiPenLocation: valueOrZero(input.CareEpiPenLocation),
		},
		DurationHours: fromNullable(input.DurationHours),
		PIN:           valueOrZero(fromNullable(input.Pin)),
		SitterID:      fromNullable(input.SitterID),
		Outing: model.Outing{
			ParentLocation: valueOrZero(input.ParentLocation),
			VenuePhone:     valueOrZero(input.VenuePhone),
			ExpectedReturn: fromNullable(input.ExpectedReturn),
			Note:           valueOrZero(input.Note),
		},
	}
}

func convertShareLinkUpdate(update contract.ShareLinkUpdate) model.ShareLinkUpdate {
	return model.ShareLinkUpdate{
		ExpiresAt:          fromNullable(update.ExpiresAt),
		ChildIDs:           toOptional(update.ChildIds),
		PetIDs:             toOptional(update.PetIds),
		Sections:           model.Optional[[]model.Section]{IsSet: update.Sections != nil, Value: convertSections(update.Sections)},
		CareAddress:        toOptional(update.CareAddress),
		CareEpiPenLocation: toOptional(update.CareEpiPenLocation),
		PIN:                model.Optional[string]{IsSet: update.Pin.IsSpecified(), Value: valueOrZero(fromNullable(update.Pin))},
		SitterID:           toOptionalPointer(update.SitterID),
		ParentLocation:     toOptional(update.ParentLocation),
		VenuePhone:         toOptional(update.VenuePhone),
		ExpectedReturn:     toOptionalPointer(update.ExpectedReturn),
		Note:               toOptional(update.Note),
	}
}

func convertSections(sections *[]contract.Section) []model.Section {
	return mapSlice(valueOrZero(sections), func(section contract.Section) model.Section { return model.Section(section) })
}

func (h *handlers) encodeShareLink(link model.ShareLink) contract.ShareLink {
	outing := link.GetOuting()
	return contract.ShareLink{
		ID:                 link.ID,
		URL:                h.config.BaseURL + "/c/" + link.Token,
		Token:              link.Token,
		Status:             contract.ShareLinkStatus(link.GetStatus(h.service.Now())),
		ChildIds:           link.Selection.ChildIDs,
		PetIds:             link.Selection.PetIDs,
		Sections:           mapSlice(link.Selection.Sections, func(section model.Section) contract.Section { return contract.Section(section) }),
		CareAddress:        link.Selection.CareAddress,
		CareEpiPenLocation: link.Selection.CareEpiPenLocation,
		DurationHours:      toNullable(link.DurationHours),
		ExpiresAt:          toNullable(link.ExpiresAt),
		HasPin:             link.PIN.IsEnabled(),
		FailedPinCount:     link.PIN.FailedCount,
		LockedUntil:        toNullable(link.PIN.LockedUntil),
		LockoutCount:       link.PIN.LockoutCount,
		SitterID:           toNullable(link.GetSitterID()),
		ParentLocation:     outing.ParentLocation,
		VenuePhone:         outing.VenuePhone,
		ExpectedReturn:     toNullable(outing.ExpectedReturn),
		Note:               outing.Note,
		LiveSessionID:      mapNullable(link.LiveSession, func(session model.CareSession) uuid.UUID { return session.ID }),
		LastOpenedAt:       toNullable(link.LastOpenedAt),
		CreatedAt:          link.CreatedAt,
	}
}
