{{define "entries"}}
<section id="entries" class="panel stack screen-only">
  <h2>So far</h2>
  {{if .IsOfflineCopy}}
  <p>Earlier entries show when the signal is back. You can still log.</p>
  {{else if .Entries}}
  <ul class="list">
    {{range .Entries}}
    <li id="entry-{{.ID}}" class="row detail entry tone-{{.Type.Tone}}">
      <span class="circle small">{{template "icon" .Type.Value}}</span>
      <div class="grow stack">
        <div class="entry-summary">
          <p class="grow">
            {{if .IsRetracted}}<s>{{.Label}}</s>{{else}}<strong>{{.Label}}</strong>{{end}}
            <span class="secondary">{{template "time" .Time}}{{if .IsRetracted}} · Taken back{{end}}</span>
          </p>
          {{if .CanRetract}}
          <details class="retract">
            <summary class="text-button"><span class="when-masked">Take back</span><span class="when-revealed">Keep it</span></summary>
            <form method="post" action="{{$.Path}}/entries/{{.ID}}/retract" data-success-message="Taken back.">
              <button class="chip tinted">Yes, take it back</button>
            </form>
          </details>
          {{end}}
        </div>
        {{if .Text}}<p class="lines">{{if .IsRetracted}}<s>{{.Text}}</s>{{else}}{{.Text}}{{end}}</p>{{end}}
        {{if .DoseWarning}}<p id="dose-warning-{{.ID}}" class="callout warning" data-announcement="{{.DoseWarning}} Tell the parent."><strong>{{.DoseWarning}}</strong></p>{{end}}
        {{with .SeenAt}}<p class="row seen tone-green">{{template "icon" "check"}}<span class="grow">Seen by {{$.Parent.Name}} at {{template "time" .}}</span></p>{{end}}
        {{if .NeedsParent}}{{template "call-or-text" $.Parent}}{{end}}
      </div>
    </li>
    {{end}}
  </ul>
  {{if .HasOlderEntries}}<a class="chip tinted" href="{{.Path}}/content?session={{.SessionID}}&amp;entries=all#entries">Show earlier entries</a>{{end}}
  {{else}}
  <p>Nothing logged yet. Tap <strong>Log</strong> after a meal, a nap or a dose, and the parent sees it right away.</p>
  {{end}}
</section>
{{end}}

{{/* The script fills one of these for each queued entry. Takes the parent's contactView. */}}
{{define "unsent-entry"}}
<template id="unsent-entry">
  <li class="stack">
    <p><strong data-slot="label"></strong><span class="secondary" data-slot="time"></span><span class="lines" data-slot="text"></span></p>
    <p class="error" data-slot="refusal"></p>
    <div class="callout alert stack" data-slot="incident">
      <p><strong>The parent doesn’t know yet. Phone the parent now.</strong></p>
      {{template "call-or-text" .}}
    </div>
    <div class="wrap">
      <a class="chip tinted" data-slot="sms" data-number="{{.DialString}}">Send as a text</a>
      <button class="chip tinted" type="button" data-slot="discard">Discard</button>
    </div>
  </li>
</template>
{{end}}
