package standin

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"backsoon/server/internal/config"
)

const bucketName = "backsoon"

// ObjectStore is an S3 server that keeps its objects in a directory.
type ObjectStore struct {
	backend gofakes3.Backend
	server  *httptest.Server
	isDown  atomic.Bool
}

// StartObjectStore serves directory, which is created if missing.
func StartObjectStore(directory string) (*ObjectStore, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.SingleBucket(bucketName, fileSystem, nil)
	if err != nil {
		return nil, err
	}

	store := &ObjectStore{backend: backend}
	s3Handler := gofakes3.New(backend).Server()
	store.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if store.isDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		s3Handler.ServeHTTP(writer, request)
	}))
	return store, nil
}

// GetSettings returns the settings with which the real client reaches this store.
func (o *ObjectStore) GetSettings() config.ObjectStore {
	return config.ObjectStore{
		Endpoint: o.server.URL, Region: "us-east-1", Bucket: bucketName,
		AccessKeyID: "development", SecretAccessKey: "development",
	}
}

// SetDown starts or ends an outage, during which every request answers 503.
func (o *ObjectStore) SetDown(isDown bool) {
	o.isDown.Store(isDown)
}

// CountObjects returns how many objects the bucket holds.
func (o *ObjectStore) CountObjects() (int, error) {
	objects, err := o.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(objects.Contents), nil
}

// Close stops the server and leaves the directory.
func (o *ObjectStore) Close() {
	o.server.Close()
}
