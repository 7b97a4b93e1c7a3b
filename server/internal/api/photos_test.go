package api_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
	"backsoon/server/internal/photo"
)

// photoFixture is a child whose photo is 40 pixels wide.
type photoFixture struct {
	t                  *testing.T
	server             *testserver.Server
	parent             *testserver.Client
	child              testserver.Object
	childID, childPath string
}

func createPhotoFixture(t *testing.T) photoFixture {
	server := testserver.Start(t)
	f := photoFixture{t: t, server: server, parent: server.CreateSubscriber()}
	f.childID = f.parent.Post("/v1/children", testserver.Object{"name": "Mia"}).DecodeObject()["id"].(string)
	f.childPath = "/v1/children/" + f.childID
	f.child = f.parent.UploadPhoto(f.childID, f.createPNG(40)).RequireStatus(http.StatusOK).DecodeObject()
	return f
}

func (f photoFixture) createPNG(width int) []byte {
	var encoded bytes.Buffer
	require.NoError(f.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 20))))
	return encoded.Bytes()
}

func (f photoFixture) getServedWidth() int {
	photoURL := f.parent.Get(f.childPath).DecodeObject()["photoUrl"].(string)
	response := f.parent.Get(photoURL).RequireStatus(http.StatusOK)
	require.Equal(f.t, "image/jpeg", response.Header.Get("Content-Type"))
	header, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(f.t, err)
	return header.Width
}

func (f photoFixture) countObjects() int {
	objectCount, err := f.server.StandIns.ObjectStore.CountObjects()
	require.NoError(f.t, err)
	return objectCount
}

func TestPhotoUploadDoesNotConflictWithAPendingEdit(t *testing.T) {
	f := createPhotoFixture(t)

	f.parent.Put(f.childPath, testserver.Object{"name": "Mia R.", "version": 1}).RequireStatus(http.StatusOK)

	assert.Equal(t, 40, f.getServedWidth())
}

func TestReplacingAPhotoChangesItsURLAndRemovesTheOldObject(t *testing.T) {
	f := createPhotoFixture(t)

	actual := f.parent.UploadPhoto(f.childID, f.createPNG(60)).RequireStatus(http.StatusOK).DecodeObject()

	assert.NotEqual(t, f.child["photoUrl"], actual["photoUrl"])
	assert.Equal(t, 60, f.getServedWidth())
	assert.Equal(t, 1, f.countObjects())
}

func TestConcurrentPhotoUploadsLeaveOneObject(t *testing.T) {
	f := createPhotoFixture(t)
	upload := f.createPNG(60)

	actual := countConcurrentStatuses(6, func() *testserver.Response { return f.parent.UploadPhoto(f.childID, upload) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, actual)
	assert.Equal(t, 60, f.getServedWidth())
	assert.Equal(t, 1, f.countObjects())
}

func TestDeletingAPhotoRemovesItsObject(t *testing.T) {
	f := createPhotoFixture(t)

	actual := f.parent.Delete(f.childPath + "/photo").RequireStatus(http.StatusOK).DecodeObject()

	assert.Nil(t, actual["photoUrl"])
	f.parent.Get(f.childPath+"/photo").RequireError(http.StatusNotFound, model.CodeNotFound)
	assert.Zero(t, f.countObjects())
}

func TestDeletingAChildRemovesThePhotoObject(t *testing.T) {
	f := createPhotoFixture(t)

	f.parent.Delete(f.childPath).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.countObjects())
}

func TestPhotoDeletedDuringAnOutageIsRemovedAfterwards(t *testing.T) {
	f := createPhotoFixture(t)
	f.server.StandIns.ObjectStore.SetDown(true)
	f.parent.Delete(f.childPath).RequireStatus(http.StatusNoContent)
	require.Equal(t, 1, f.countObjects())

	f.server.StandIns.ObjectStore.SetDown(false)
	f.server.StartSecondInstance().Application.Service.CleanUpPhotos(t.Context())

	assert.Zero(t, f.countObjects())
}

func TestPhotoUploadDuringAnOutageKeepsTheOldPhoto(t *testing.T) {
	f := createPhotoFixture(t)
	f.server.StandIns.ObjectStore.SetDown(true)

	f.parent.UploadPhoto(f.childID, f.createPNG(60)).RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)

	f.server.StandIns.ObjectStore.SetDown(false)
	assert.Equal(t, 40, f.getServedWidth())
}

func TestUnfinishedPhotoUploadIsCleanedUpOnlyAfterItsDeadline(t *testing.T) {
	f := createPhotoFixture(t)
	// The row now looks as it does when the process dies between storing and attaching.
	_, err := f.server.Database.Exec("UPDATE photos SET record_id = NULL, upload_deadline = $1 WHERE record_id = $2",
		f.server.Clock.Now().Add(time.Hour), f.childID)
	require.NoError(t, err)

	f.server.Application.Service.CleanUpPhotos(t.Context())
	assert.Equal(t, 1, f.countObjects())

	f.server.Clock.Advance(time.Hour)
	f.server.Application.Service.CleanUpPhotos(t.Context())
	assert.Zero(t, f.countObjects())
}

func TestRefusedPhotoNamesItsFieldAndKeepsTheOldPhoto(t *testing.T) {
	f := createPhotoFixture(t)
	valid := f.createPNG(60)
	for _, testCase := range []struct {
		response       *testserver.Response
		expectedStatus int
		expectedCode   model.ErrorCode
	}{
		{f.parent.UploadPhoto(f.childID, valid[:len(valid)/2]), http.StatusBadRequest, model.CodeInvalidRequest},
		{f.parent.UploadPhoto(f.childID, []byte("<svg/>")), http.StatusBadRequest, model.CodeInvalidRequest},
		{f.parent.Put(f.childPath+"/photo", testserver.Object{"photo": "text"}), http.StatusBadRequest, model.CodeInvalidRequest},
		{f.parent.UploadPhoto(f.childID, make([]byte, photo.MaximumByteCount+1)), http.StatusRequestEntityTooLarge, model.CodePayloadTooLarge},
		{f.parent.UploadPhoto(f.childID, make([]byte, photo.MaximumByteCount+32<<10)), http.StatusRequestEntityTooLarge, model.CodePayloadTooLarge},
	} {
		assert.Contains(t, testCase.response.RequireError(testCase.expectedStatus, testCase.expectedCode).Fields, "photo")
	}
	assert.Equal(t, 40, f.getServedWidth())
}

func TestPhotoOfExactlyTheByteLimitIsAccepted(t *testing.T) {
	f := createPhotoFixture(t)
	upload := make([]byte, photo.MaximumByteCount)
	copy(upload, f.createPNG(60))

	f.parent.UploadPhoto(f.childID, upload).RequireStatus(http.StatusOK)
}

func TestPhotoIsHiddenFromAnotherAccount(t *testing.T) {
	f := createPhotoFixture(t)
	otherParent := f.server.CreateSubscriber()

	otherParent.Get(f.child["photoUrl"].(string)).RequireError(http.StatusNotFound, model.CodeNotFound)
	otherParent.UploadPhoto(f.childID, f.createPNG(60)).RequireError(http.StatusNotFound, model.CodeNotFound)
	otherParent.Delete(f.childPath+"/photo").RequireError(http.StatusNotFound, model.CodeNotFound)
	assert.Equal(t, 40, f.getServedWidth())
}
