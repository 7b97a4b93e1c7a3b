package card

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"regexp"
	"strings"

	"github.com/labstack/echo/v5"
)

//go:embed templates styles scripts serviceWorker.js favicon.svg
var files embed.FS

const javaScriptContentType = "text/javascript; charset=utf-8"

var (
	cssCommentPattern     = regexp.MustCompile(`(?s)/\*.*?\*/`)
	cssPunctuationPattern = regexp.MustCompile(`\s*([{};,])\s*|(:) `)
)

var (
	// The order is the cascade's.
	cardStylesheet  = joinStylesheets("theme", "base", "controls", "panels", "gate", "overlays", "log-sheet", "print")
	paperStylesheet = cardStylesheet + joinStylesheets("paper")

	// assets maps a file name to its content. assetDirectory changes with any of them.
	assets, assetDirectory = loadAssets()
)

func mustReadFile(name string) string {
	content, err := files.ReadFile(name)
	if err != nil {
		panic(fmt.Errorf("read embedded file %q: %w", name, err))
	}
	return string(content)
}

func listFiles(pattern string) []string {
	// Glob fails only on a malformed pattern.
	names, _ := fs.Glob(files, pattern)
	return names
}

// joinStylesheets drops comments and formatting, since every page carries the result inline.
func joinStylesheets(names ...string) string {
	var stylesheet strings.Builder
	for _, name := range names {
		source := cssCommentPattern.ReplaceAllString(mustReadFile("styles/"+name+".css"), "")
		stylesheet.WriteString(cssPunctuationPattern.ReplaceAllString(source, "$1$2"))
	}
	return stylesheet.String()
}

// hashStylesheet returns the CSP source expression that allows stylesheet inline.
func hashStylesheet(stylesheet string) string {
	hash := sha256.Sum256([]byte(stylesheet))
	return "'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "'"
}

func loadAssets() (contentByName map[string]string, directory string) {
	contentByName = map[string]string{}
	hash := sha256.New()
	for _, name := range append(listFiles("scripts/*.js"), "favicon.svg") {
		content := mustReadFile(name)
		contentByName[path.Base(name)] = content
		fmt.Fprintf(hash, "%q %q\n", name, content)
	}
	return contentByName, "/c/assets/" + hex.EncodeToString(hash.Sum(nil)[:6])
}

// buildScriptTags preloads every module, so that the imports take one round trip rather than a chain.
// The offline copy stores the modules that these tags name.
func buildScriptTags() template.HTML {
	var tags strings.Builder
	for _, name := range listFiles("scripts/*.js") {
		fmt.Fprintf(&tags, `<link rel="modulepreload" href="%s/%s">`, assetDirectory, path.Base(name))
	}
	fmt.Fprintf(&tags, `<script type="module" src="%s/main.js"></script>`, assetDirectory)
	return template.HTML(tags.String())
}

func serveAsset(c *echo.Context) error {
	name := c.Param("name")
	content, exists := assets[name]
	if !exists {
		return echo.ErrNotFound
	}
	// During a deployment a page can name another release's hash. That response must not be cached.
	if c.Request().URL.Path == assetDirectory+"/"+name {
		c.Response().Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	contentType := javaScriptContentType
	if path.Ext(name) == ".svg" {
		contentType = "image/svg+xml"
	}
	return c.Blob(http.StatusOK, contentType, []byte(content))
}

func serveServiceWorker(c *echo.Context) error {
	c.Response().Header().Set("Content-Security-Policy", "default-src 'none'; connect-src 'self'")
	return c.Blob(http.StatusOK, javaScriptContentType, []byte(mustReadFile("serviceWorker.js")))
}
