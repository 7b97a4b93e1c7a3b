package card

import (
	"bytes"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
)

const (
	// About 400 cards. The garbage collector doubles this in resident memory.
	maximumCachedByteCount = 6 << 20
	// Level 6 is as fast as the default on a card, and smaller. Level 7 takes twice the time.
	compressionLevel = 6
	// No content version lasts longer.
	cachedPageLifetime = time.Minute
)

// pageKey holds what a card's HTML depends on, beside the link's content version.
type pageKey struct {
	linkID     uuid.UUID
	options    cardOptions
	entryLimit int
}

type cachedPage struct {
	contentVersion string
	renderedAt     time.Time
	compressed     []byte
}

// pageCache keeps compressed cards, since reading, rendering and compressing one costs ten times
// the link's query. It is consulted after the link and the PIN are checked, and a page is served
// only for its own content version, so nothing needs invalidating on any instance.
type pageCache struct {
	mutex     sync.Mutex
	pages     map[pageKey]cachedPage
	byteCount int
	sweptAt   time.Time
}

func newPageCache() *pageCache {
	return &pageCache{pages: map[pageKey]cachedPage{}}
}

// getCompressedPage returns the gzip of render's result, calling render only on a miss.
func (c *pageCache) getCompressedPage(key pageKey, contentVersion string, now time.Time, render func() ([]byte, error)) ([]byte, error) {
	if page := c.findPage(key); page.contentVersion == contentVersion {
		return page.compressed, nil
	}
	html, err := render()
	if err != nil {
		return nil, err
	}
	var compressed bytes.Buffer
	writer := gzkp.NewWriter(&compressed, compressionLevel)
	_, err = writer.Write(html)
	if err = errors.Join(err, writer.Close()); err != nil {
		return nil, err
	}
	page := cachedPage{contentVersion: contentVersion, renderedAt: now, compressed: bytes.Clone(compressed.Bytes())}
	c.replacePage(key, page)
	return page.compressed, nil
}

// findPage returns the zero value if key has no page.
func (c *pageCache) findPage(key pageKey) cachedPage {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.pages[key]
}

// replacePage stores nothing while the cache is full.
func (c *pageCache) replacePage(key pageKey, page cachedPage) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if page.renderedAt.Sub(c.sweptAt) >= cachedPageLifetime {
		c.deleteExpiredPages(page.renderedAt)
	}
	c.deletePage(key)
	if c.byteCount+len(page.compressed) <= maximumCachedByteCount {
		c.pages[key] = page
		c.byteCount += len(page.compressed)
	}
}

func (c *pageCache) deleteExpiredPages(now time.Time) {
	c.sweptAt = now
	for key, page := range c.pages {
		if now.Sub(page.renderedAt) >= cachedPageLifetime {
			c.deletePage(key)
		}
	}
}

func (c *pageCache) deletePage(key pageKey) {
	c.byteCount -= len(c.pages[key].compressed)
	delete(c.pages, key)
}
