package testserver

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"backsoon/server/internal/api/contract"
)

const (
	// Marker begins every private text of a Family, so that a test can search for leaks.
	Marker = "private-marker"
	// FamilyPIN guards a Family's link.
	FamilyPIN = "907351"
)

// Family is an account with one of everything that the server stores.
type Family struct {
	Parent *Client
	// Sitter is a browser that has passed the PIN.
	Sitter *Client
	Link   contract.ShareLink
	// CardPath is /c/ followed by the link's token.
	CardPath   string
	MedicineID string
	// IDs maps a collection's path, such as "/v1/children", to the id of its member.
	IDs map[string]string
}

// CreateFamily fills in a guide, shares all of it, and logs an incident and a dose.
func (s *Server) CreateFamily() *Family {
	s.t.Helper()
	family := &Family{Parent: s.CreateSubscriber(), Sitter: s.NewClient(), IDs: map[string]string{}}
	family.createGuide()
	family.createLink()

	family.Sitter.Post(family.CardPath+"/pin", Object{"pin": FamilyPIN}).RequireStatus(http.StatusOK)
	family.Sitter.Get(family.CardPath).RequireStatus(http.StatusOK)
	incident := Object{"type": "incident", "text": Marker + " incident", "childIds": family.Link.ChildIds}
	family.IDs["/v1/entries"] = family.Sitter.Post(family.CardPath+"/log", incident).RequireStatus(http.StatusCreated).DecodeObject()["id"].(string)
	family.createMember("/v1/doses", Object{"childId": family.IDs["/v1/children"], "medicineId": family.MedicineID})
	return family
}

func (f *Family) createGuide() {
	const phone = "202-555-0143"
	f.Parent.Put("/v1/profile", Object{"name": Marker + " parent", "phone": phone}).RequireStatus(http.StatusOK)
	f.Parent.Put("/v1/safety-info", Object{"exitRoutes": Marker + " exit"}).RequireStatus(http.StatusOK)
	f.Parent.Put("/v1/household", Object{
		"address": Marker + " address", "wifiPassword": Marker + " wifi",
		"alarmCode": Marker + " alarm", "gateCode": Marker + " gate", "garageCode": Marker + " garage",
	}).RequireStatus(http.StatusOK)

	child := f.createMember("/v1/children", Object{
		"name": Marker + " child", "allergies": Marker + " allergy", "insuranceInfo": Marker + " insurance",
		"medicines": []Object{{"name": Marker + " medicine", "dose": Marker + " dose", "minimumIntervalHours": 6}},
	})
	f.MedicineID = child["medicines"].([]any)[0].(Object)["id"].(string)
	f.Parent.UploadPhoto(f.IDs["/v1/children"], EncodeSmallPhoto()).RequireStatus(http.StatusOK)

	f.createMember("/v1/pets", Object{"name": Marker + " pet"})
	f.createMember("/v1/emergency-contacts", Object{"name": Marker + " contact", "phone": phone})
	f.createMember("/v1/medical-facilities", Object{"name": Marker + " hospital", "kind": "hospital"})
	f.createMember("/v1/activities", Object{"title": Marker + " activity"})
	f.createMember("/v1/sitters", Object{"name": Marker + " sitter", "hourlyRate": 18.5})
}

func (f *Family) createLink() {
	f.Link = Decode[contract.ShareLink](f.Parent.Post("/v1/share-links", Object{
		"childIds": []string{f.IDs["/v1/children"]}, "petIds": []string{f.IDs["/v1/pets"]},
		"sections": []string{"household", "safety", "contacts", "activities"},
		"sitterId": f.IDs["/v1/sitters"], "pin": FamilyPIN,
		"parentLocation": Marker + " venue", "note": Marker + " note", "careAddress": Marker + " care address",
	}).RequireStatus(http.StatusCreated))
	f.CardPath = "/c/" + f.Link.Token
	f.IDs["/v1/share-links"] = f.Link.ID.String()
	f.IDs["/v1/sessions"] = f.Link.LiveSessionID.MustGet().String()
}

func (f *Family) createMember(path string, body Object) Object {
	member := f.Parent.Post(path, body).RequireStatus(http.StatusCreated).DecodeObject()
	f.IDs[path] = member["id"].(string)
	return member
}

// EncodeSmallPhoto returns a valid PNG.
func EncodeSmallPhoto() []byte {
	var photo bytes.Buffer
	_ = png.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8))) // A Buffer accepts every write.
	return photo.Bytes()
}
