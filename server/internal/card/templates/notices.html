{{/* What needs the sitter's attention now. The script announces a notice when it appears. */}}
{{define "notices"}}
{{with .Message}}<p id="message" class="callout notice" role="status">{{.}}</p>{{end}}

<section id="unsent" class="panel stack screen-only" aria-labelledby="unsent-title" hidden data-script-owned>
  <h2 id="unsent-title">Not sent yet</h2>
  <ul class="list"></ul>
  <p class="secondary">Kept on this phone, and sent when this page has a signal.</p>
</section>

{{with .OpenIncident}}
<div id="open-incident" class="callout alert notice stack screen-only">
  <p><strong>Incident logged at {{template "time" .Time}}.</strong> The parent hasn’t seen it yet.</p>
  {{template "call-or-text" $.Parent}}
</div>
{{end}}

{{if .IsLapsed}}
<p id="lapsed" class="callout warning notice"><strong>This guide is not being updated.</strong> Confirm the allergies with the parent.</p>
{{end}}

{{if .IsExpiring}}
<div id="expiring" class="callout warning notice stack screen-only" data-announcement="This link stops working soon.">
  <p><strong>This link stops working at {{template "time" .ExpiresAt}}.</strong> Still there then? Ask the parent to extend it.</p>
  <div class="wrap">
    {{if .Parent.DialString}}<a class="button" href="sms:{{.Parent.DialString}}?&amp;body=The%20Backsoon%20link%20is%20about%20to%20expire.%20Can%20you%20extend%20it%3F">Text {{.Parent.Name}}</a>{{end}}
    <a class="button" href="{{.Path}}/emergency-sheet">Save the emergency sheet</a>
  </div>
</div>
{{end}}

{{if and .CheckIn .CheckIn.IsRepeat}}
<p id="allergies-changed" class="callout alert notice screen-only" data-announcement="The allergies have changed. Please read them again."><strong>The allergies have changed.</strong> Read them again below, then confirm.</p>
{{end}}

{{with .LatestParentNote}}
<div id="note-{{.ID}}" class="panel row detail" data-announcement="New note from {{$.Parent.Name}}: {{.Text}}">
  <span class="circle decorative">{{template "icon" "message"}}</span>
  <p class="grow"><span class="secondary">{{.Label}} · {{template "time" .Time}}</span><span class="lines">{{.Text}}</span></p>
</div>
{{end}}
{{end}}
