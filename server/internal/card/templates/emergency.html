{{define "emergency-block"}}
<section id="emergency-block" class="panel stack emergency-block" aria-labelledby="emergency-block-title">
  <div class="wrap heading">
    <h2 id="emergency-block-title" class="row">{{template "icon" "emergency"}}In an emergency</h2>
    <a class="chip" href="tel:{{.Number.DialString}}">Call {{.Number.Name}}</a>
  </div>
  <div>{{template "address" .}}</div>
  {{template "care-epipen" .}}
  {{range .Patients}}
  <div class="callout {{.Severity}}">
    <p class="lines"><strong>{{.Name}}{{if .HasNoKnownAllergies}}:{{else}}’s allergies:{{end}} {{.Allergies}}</strong></p>
    {{range .EpiPen}}{{template "fact" .}}{{end}}
  </div>
  {{end}}
  {{with .Contacts}}<ul class="list">{{range .}}{{template "contact" .}}{{end}}</ul>{{end}}
</section>
{{end}}

{{define "emergency-view"}}
<section id="emergency" class="overlay emergency-view" role="dialog" aria-labelledby="emergency-title" tabindex="-1">
  <div class="column stack">
    <div class="row">
      <a class="circle plain" href="#close" aria-label="Back to the card">{{template "icon" "back"}}</a>
      <h2 id="emergency-title">Emergency</h2>
    </div>
    {{with .Emergency}}
    <a class="button danger call-emergency" href="tel:{{.Number.DialString}}">{{template "icon" "phone"}}Call {{.Number.Name}}</a>
    {{template "emergency-details" .}}
    {{end}}
  </div>
</section>
{{end}}

{{/* Shared by the emergency view and the paper documents. */}}
{{define "emergency-details"}}
<div class="panel">
  <p class="secondary">Tell them where you are</p>
  {{template "address" .}}
</div>
{{if or .Patients .CareEpiPenLocation}}
<div class="panel stack">
  <p class="secondary">Tell them who needs help</p>
  {{template "care-epipen" .}}
  {{range .Patients}}
  <div class="stack patient">
    <h3 class="title">{{.Summary}}</h3>
    {{template "medical-facts" .}}
  </div>
  {{end}}
</div>
{{end}}
{{with .AllContacts}}<ul class="panel list columns">{{range .}}{{template "contact" .}}{{end}}</ul>{{end}}
{{with .Evacuation}}<ul class="panel list columns tone-teal">{{range .}}{{template "detail" .}}{{end}}</ul>{{end}}
{{end}}

{{define "address"}}
{{with .Address}}<p class="title address lines">{{.}}</p>{{else}}<p><strong>Address not provided. Ask the parent.</strong></p>{{end}}
{{with .AddressNote}}<p class="secondary cross-streets lines">{{.}}</p>{{end}}
{{end}}

{{define "care-epipen"}}
{{with .CareEpiPenLocation}}<p class="callout alert lines"><strong>EpiPen here: {{.}}</strong></p>{{end}}
{{end}}

{{define "medical-facts"}}
<div class="callout {{.Severity}}">
  <p class="lines"><strong>{{if not .HasNoKnownAllergies}}Allergies: {{end}}{{.Allergies}}</strong></p>
  {{range .Facts}}{{template "fact" .}}{{end}}
</div>
{{end}}

{{define "fact"}}<p class="fact lines"><strong>{{.Label}}:</strong> {{.Text}}</p>{{end}}
