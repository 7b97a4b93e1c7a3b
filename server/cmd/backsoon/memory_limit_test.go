//go:build linux

package main_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"io"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
)

// startCappedInstance runs the server with the memory that docs/deployment.md
// asks for. Linux refuses any allocation past the cap, which ends the process.
func startCappedInstance(t *testing.T) *instance {
	deployment := newDeployment(t)
	// The cap also counts each thread's unused stack, which the second limit keeps small.
	deployment.shellPrefix = fmt.Sprintf("ulimit -d %d && ulimit -s 512 && ", 512<<10)
	deployment.environment["GOMEMLIMIT"] = "256MiB"
	return deployment.startInstance()
}

// encodePixelBomb returns a tiny PNG whose header claims 2.5 gigapixels.
func encodePixelBomb() []byte {
	const headerChunkStart, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	bomb := testserver.EncodeSmallPhoto()
	binary.BigEndian.PutUint32(bomb[widthOffset:], 50_000)
	binary.BigEndian.PutUint32(bomb[heightOffset:], 50_000)
	binary.BigEndian.PutUint32(bomb[checksumOffset:], crc32.ChecksumIEEE(bomb[headerChunkStart:checksumOffset]))
	return bomb
}

func uploadInParallel(t *testing.T, family *testserver.Family, uploadCount int, photo []byte, expectedStatus int) {
	var group sync.WaitGroup
	for range uploadCount {
		group.Go(func() {
			assert.Equal(t, expectedStatus, family.Parent.UploadPhoto(family.IDs["/v1/children"], photo).Status)
		})
	}
	group.Wait()
}

// openStalledConnection sends the start of a request and no more.
func openStalledConnection(t *testing.T, server *instance, requestStart string) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = io.WriteString(connection, requestStart)
	require.NoError(t, err)
	return connection
}

func TestPixelBombsAreRefusedUnderTheMemoryCap(t *testing.T) {
	family := startCappedInstance(t).CreateFamily()

	uploadInParallel(t, family, 20, encodePixelBomb(), http.StatusBadRequest)

	require.Contains(t, string(family.Parent.UploadPhoto(family.IDs["/v1/children"], encodePixelBomb()).Body), "16 megapixels")
}

func TestTheLargestPhotosFitUnderTheMemoryCap(t *testing.T) {
	family := startCappedInstance(t).CreateFamily()
	// Sixteen bits a channel is the most memory that a pixel can take.
	var photo bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&photo, image.NewNRGBA64(image.Rect(0, 0, 4_000, 4_000))))

	uploadInParallel(t, family, 4, photo.Bytes(), http.StatusOK)
}

func TestTheCardOpensAmongSlowClientsUnderTheMemoryCap(t *testing.T) {
	server := startCappedInstance(t)
	family := server.CreateFamily()
	unfinishedBody := fmt.Sprintf("POST /auth/login HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n\r\n%s", 256<<10, strings.Repeat(" ", 255<<10))

	for range 300 {
		openStalledConnection(t, server, unfinishedBody)
	}

	family.Sitter.Get(family.CardPath).RequireStatus(http.StatusOK)
	family.Sitter.Post(family.CardPath+"/log", testserver.Object{"type": "nap"}).RequireStatus(http.StatusCreated)
}

func TestAClientThatNeverFinishesItsHeadersIsDisconnected(t *testing.T) {
	t.Parallel()
	connection := openStalledConnection(t, startCappedInstance(t), "GET /healthz HTTP/1.1\r\nHost: te")
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(time.Minute)))

	_, err := io.ReadAll(connection)

	require.NoError(t, err, "expected the server to close the connection")
}
