{{define "card"}}
{{template "head" .Head}}
<body data-page="card" data-version="{{.Version}}" data-lifetime-seconds="{{.LifetimeSeconds}}" data-session-id="{{.SessionID}}" data-time-zone="{{.TimeZone}}" data-is-offline-copy="{{.IsOfflineCopy}}">
<div id="page" class="page">
  <div id="connection" class="connection-banner" role="status" data-script-owned>
    <div class="column"{{if not .IsOfflineCopy}} hidden{{end}}>
      <p class="row">{{template "icon" "offline"}}<span id="connection-text">No signal. Showing a saved copy.</span></p>
    </div>
  </div>
  <main class="column stack has-action-bar">
    <header class="page-header">
      <p>{{.Greeting}}</p>
      <h1>{{.Heading}}</h1>
    </header>
    {{if .HasEnded}}
    <form id="reopen" class="panel stack screen-only" method="post" action="{{.Path}}/open">
      <p>Starting again, or just arriving? Open the card to begin a new session.</p>
      <button class="button">Open the card</button>
    </form>
    {{end}}
    {{template "notices" .}}
    {{with .Outing}}{{template "outing" .}}{{end}}
    {{template "emergency-block" .Emergency}}
    {{if not .HasEnded}}
    {{with .Sections}}
    <nav id="sections" class="wrap screen-only" aria-label="Sections">
      {{range .}}<a class="chip" href="#{{.ID}}">{{.Title}}</a>{{end}}
      <a class="chip" href="#entries">So far</a>
    </nav>
    {{end}}
    {{if .CheckIn}}{{template "check-in" .}}{{end}}
    {{range .Sections}}{{template "section" .}}{{end}}
    {{template "entries" .}}
    {{end}}
    <footer id="footer" class="page-footer stack screen-only">
      {{with .ExpiresAt}}<p>This link works until {{template "time" .}}.</p>{{end}}
      {{if not .IsPreview}}
      <p id="copy-status" data-script-owned>This browser has no offline copy.</p>
      <div class="wrap">
        <button class="chip needs-script" type="button" data-print>Print this card</button>
        <a class="chip" href="{{.Path}}/emergency-sheet">Save the emergency sheet</a>
        <a class="chip without-script" href="{{.Path}}/content?session={{.SessionID}}">Check for changes</a>
      </div>
      {{end}}
    </footer>
  </main>
  <nav class="action-bar" aria-label="Actions">
    <div class="column row">
      <a class="button danger" href="#emergency">{{template "icon" "emergency"}}Emergency</a>
      <a class="button" href="#log">{{template "icon" "add"}}Log</a>
    </div>
  </nav>
</div>
{{/* These follow the page, so that the first screen is in the first packets. */}}
{{template "icon-sprite"}}
{{template "emergency-view" .}}
{{template "log-sheet" .}}
{{if not .IsPreview}}
{{template "toast"}}
{{template "unsent-entry" .Parent}}
{{template "no-signal-page" .Emergency.Number}}
{{getScriptTags}}
{{end}}
</body>
</html>
{{end}}

{{define "outing"}}
<section id="outing" class="panel list" aria-label="The parent’s plans">
  {{if or .Return .Detail .Phone}}
  {{if .DialString}}<a class="contact row" href="tel:{{.DialString}}">{{else}}<div class="contact row">{{end}}
    <span class="circle decorative">{{template "icon" "location"}}</span>
    <span class="grow">
      <strong>{{with .Return}}Back by {{template "time" .}}{{else}}Where the parent is{{end}}</strong>
      {{template "detail-and-phone" .}}
    </span>
  {{if .DialString}}<span class="circle decorative">{{template "icon" "phone"}}</span></a>{{else}}</div>{{end}}
  {{end}}
  {{with .Note}}<p><span class="secondary">Note for this sitting</span><span class="lines">{{.}}</span></p>{{end}}
</section>
{{end}}

{{define "check-in"}}
<form id="check-in" class="panel stack check-in screen-only" method="post" action="{{.Path}}/check-in" data-success-message="Thanks. The parent can see that.">
  {{with .CheckIn}}
  <h2>{{if .IsRepeat}}Read the allergies again{{else}}Check in{{end}}</h2>
  {{if .IsRepeat}}
  <input type="hidden" name="name" value="{{.Name}}">
  {{else}}
  <div>
    <label class="label" for="check-in-name">Your name</label>
    <input id="check-in-name" class="field" name="name" value="{{.Name}}" required maxlength="200" pattern=".*\S.*" autocomplete="name">
  </div>
  {{end}}
  {{/* The id holds the fingerprint, so that a changed allergy also clears a tick not yet sent. */}}
  {{with .AllergyFingerprint}}
  <label class="row"><input id="allergies-{{.}}" type="checkbox" name="allergyFingerprint" value="{{.}}" required>I’ve read the allergies</label>
  {{end}}
  <button class="button"{{if $.IsPreview}} disabled{{end}}>{{if .IsRepeat}}Confirm{{else}}Check in{{end}}</button>
  {{end}}
</form>
{{end}}
