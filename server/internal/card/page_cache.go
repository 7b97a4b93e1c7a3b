package card

import (
	"bytes"
	"errors"
	"sync"
	"time"

	"github.com/klauspost/compress/gzhttp/writer/gzkp"
	"github.com/klauspost/compress/gzip"
)

const maximumCachedByteCount = 6 << 20

// pageKey holds everything that a card's HTML depends on.
type pageKey struct {
	options        cardOptions
	contentVersion string
	entryCount     int
}

// pageCache keeps compressed cards, since rendering and compressing cost several times the
// queries. It is consulted after the link and the PIN are checked, and a key names the content's
// version, so nothing needs invalidating on any instance. Every version ends with its minute,
// which is when the cache empties.
type pageCache struct {
	mutex     sync.Mutex
	minute    time.Time
	pages     map[pageKey][]byte
	byteCount int
}

// getCompressedPage returns the gzip of render's result, calling render only on a miss.
func (c *pageCache) getCompressedPage(key pageKey, now time.Time, render func() ([]byte, error)) ([]byte, error) {
	if page := c.findPage(key, now); page != nil {
		return page, nil
	}
	html, err := render()
	if err != nil {
		return nil, err
	}
	var compressed bytes.Buffer
	writer := gzkp.NewWriter(&compressed, gzip.DefaultCompression)
	_, err = writer.Write(html)
	if err = errors.Join(err, writer.Close()); err != nil {
		return nil, err
	}
	page := bytes.Clone(compressed.Bytes())
	c.addPage(key, page)
	return page, nil
}

func (c *pageCache) findPage(key pageKey, now time.Time) []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if minute := now.Truncate(time.Minute); !minute.Equal(c.minute) {
		c.minute, c.pages, c.byteCount = minute, map[pageKey][]byte{}, 0
	}
	return c.pages[key]
}

func (c *pageCache) addPage(key pageKey, page []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.byteCount+len(page) <= maximumCachedByteCount {
		c.pages[key] = page
		c.byteCount += len(page)
	}
}
