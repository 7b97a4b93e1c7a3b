package card

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// storeLargePage stores a page that takes over a third of the cache, and reports whether it had to be rendered.
func storeLargePage(t *testing.T, cache *pageCache, key pageKey, contentVersion string, now time.Time) (isRendered bool) {
	_, err := cache.getCompressedPage(key, contentVersion, now, func() ([]byte, error) {
		isRendered = true
		incompressible := make([]byte, maximumCachedByteCount/3)
		_, err := rand.Read(incompressible)
		return incompressible, err
	})
	require.NoError(t, err)
	return isRendered
}

func TestPageCacheKeepsOnlyTheNewestVersionOfAPage(t *testing.T) {
	cache, now := newPageCache(), time.Now()
	for _, contentVersion := range []string{"1", "2", "3"} {
		require.True(t, storeLargePage(t, cache, pageKey{}, contentVersion, now))
	}

	require.False(t, storeLargePage(t, cache, pageKey{}, "3", now))
}

func TestFullPageCacheAcceptsPagesOnceItsOwnHaveExpired(t *testing.T) {
	cache, now := newPageCache(), time.Now()
	for entryLimit := range 3 {
		storeLargePage(t, cache, pageKey{entryLimit: entryLimit}, "1", now)
	}
	refusedKey, later := pageKey{entryLimit: 2}, now.Add(cachedPageLifetime)

	require.True(t, storeLargePage(t, cache, refusedKey, "1", later))
	require.False(t, storeLargePage(t, cache, refusedKey, "1", later))
}
