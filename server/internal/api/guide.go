package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func registerGuideRoutes(router *Router, h *handlers) {
	router.Handle(http.MethodGet, "/v1/guide", h.getGuide)

	newResource(h, applyProfileInput, encodeProfile).registerSingleton(router, "/v1/profile")
	newResource(h, applyHouseholdInput, encodeHousehold).registerSingleton(router, "/v1/household")
	newResource(h, applySafetyInfoInput, encodeSafetyInfo).registerSingleton(router, "/v1/safety-info")

	newResource(h, applyChildInput, encodeChild).registerCollection(router, "/v1/children")
	newResource(h, applyPetInput, encodePet).registerCollection(router, "/v1/pets")
	newResource(h, applyEmergencyContactInput, encodeEmergencyContact).registerCollection(router, "/v1/emergency-contacts")
	newResource(h, applyMedicalFacilityInput, encodeMedicalFacility).registerCollection(router, "/v1/medical-facilities")
	newResource(h, applyApprovedActivityInput, encodeApprovedActivity).registerCollection(router, "/v1/activities")
	newResource(h, applySitterInput, encodeSitter).registerCollection(router, "/v1/sitters")

	router.Handle(http.MethodGet, "/v1/children/{id}/photo", h.getChildPhoto)
	router.Handle(http.MethodPut, "/v1/children/{id}/photo", h.uploadChildPhoto)
	router.Handle(http.MethodDelete, "/v1/children/{id}/photo", h.deleteChildPhoto)
}

func (h *handlers) getGuide(c *echo.Context) error {
	guide, err := h.service.GetGuide(c.Request().Context(), GetUserID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, encodeGuide(guide))
}

func encodeGuide(guide model.Guide) contract.Guide {
	return contract.Guide{
		Profile:           encodeProfile(guide.Profile),
		Household:         encodeHousehold(guide.Household),
		SafetyInfo:        encodeSafetyInfo(guide.SafetyInfo),
		Children:          mapSlice(guide.Children, encodeChild),
		Pets:              mapSlice(guide.Pets, encodePet),
		EmergencyContacts: mapSlice(guide.EmergencyContacts, encodeEmergencyContact),
		MedicalFacilities: mapSlice(guide.MedicalFacilities, encodeMedicalFacility),
		Activities:        mapSlice(guide.Activities, encodeApprovedActivity),
		Sitters:           mapSlice(guide.Sitters, encodeSitter),
	}
}
