package card

import (
	"bytes"
	"fmt"
	"html/template"
	"regexp"
)

// A card for two children and a pet is about this large.
const expectedPageBytes = 48 << 10

var indentationPattern = regexp.MustCompile(`\n\s+`)

// The part of <head> that differs between served pages and standalone documents.
var (
	servedPageHead = template.HTML(fmt.Sprintf(`<link rel="icon" href="%s/favicon.svg"><style>%s</style>`, assetDirectory, cardStylesheet))
	previewHead    = buildStandaloneHead(cardStylesheet)
	paperHead      = buildStandaloneHead(paperStylesheet)
)

var templates = parseTemplates()

// buildStandaloneHead states the CSP in the page, since a saved or embedded document has no headers.
func buildStandaloneHead(stylesheet string) template.HTML {
	return template.HTML(fmt.Sprintf(
		`<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src %s; img-src data:; form-action 'none'"><style>%s</style>`,
		hashStylesheet(stylesheet), stylesheet))
}

func parseTemplates() *template.Template {
	scriptTags := buildScriptTags()
	parsed := template.New("").Funcs(template.FuncMap{"getScriptTags": func() template.HTML { return scriptTags }})
	for _, name := range listFiles("templates/*.html") {
		template.Must(parsed.New(name).Parse(indentationPattern.ReplaceAllString(mustReadFile(name), "\n")))
	}
	return parsed
}

// renderTemplate renders into memory, so that a failure never leaves half a card on the screen.
func renderTemplate(name string, page any) ([]byte, error) {
	html := bytes.NewBuffer(make([]byte, 0, expectedPageBytes))
	if err := templates.ExecuteTemplate(html, name, page); err != nil {
		return nil, fmt.Errorf("render template %q: %w", name, err)
	}
	return html.Bytes(), nil
}
