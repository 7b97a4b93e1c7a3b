{{/* One child, one pet or one part of the guide. */}}
{{define "section"}}
<section id="{{.ID}}" class="panel stack section tone-{{.Tone}}">
  <header class="row">
    <span class="circle avatar decorative" aria-hidden="true">
      {{with .Icon}}{{template "icon" .}}{{else}}{{.Initial}}{{end}}
      {{with .PhotoURL}}<img src="{{.}}" alt="" width="52" height="52" loading="lazy">{{end}}
    </span>
    <div class="grow">
      <h2>{{.Title}}</h2>
      {{with .Subtitle}}<p class="secondary">{{.}}</p>{{end}}
    </div>
  </header>
  {{with .Patient}}{{template "medical-facts" .}}{{end}}
  {{range .Warnings}}<div class="callout warning">{{template "fact" .}}</div>{{end}}
  {{if or .Medicines .Details .Contacts}}
  <ul class="list divided">
    {{range .Medicines}}{{template "medicine" .}}{{end}}
    {{range .Details}}{{if .SecretID}}{{template "secret" .}}{{else}}{{template "detail" .}}{{end}}{{end}}
    {{range .Contacts}}{{template "contact" .}}{{end}}
  </ul>
  {{end}}
</section>
{{end}}

{{define "detail"}}
<li class="row detail{{if .IsScreenOnly}} screen-only{{end}}">
  <span class="circle small">{{template "icon" .Icon}}</span>
  <p class="grow">{{with .Label}}<span class="secondary">{{.}}</span>{{else}}<strong>{{.Title}}</strong><br>{{end}}<span class="lines">{{.Text}}</span></p>
</li>
{{end}}

{{define "secret"}}
<li id="{{.SecretID}}" class="screen-only">
  <details class="secret">
    <summary class="row">
      <span class="circle small">{{template "icon" .Icon}}</span>
      <span class="grow"><span class="secondary">{{.Label}}</span><span class="when-masked" aria-hidden="true">••••••</span></span>
      <span class="action"><span class="when-masked">Show</span><span class="when-revealed">Hide</span></span>
    </summary>
    <div class="wrap revealed">
      <span id="{{.SecretID}}-value" class="secret-value">{{.Text}}</span>
      {{if .IsCopyable}}<button class="chip tinted needs-script" type="button" data-copy="{{.SecretID}}-value">Copy</button>{{end}}
    </div>
  </details>
</li>
{{end}}

{{define "medicine"}}
<li class="stack medicine">
  <div class="row detail">
    <span class="circle small">{{template "icon" "medication"}}</span>
    <p class="grow">
      <strong>{{.Name}}</strong>
      {{with .Instructions}}<span class="secondary">{{.}}</span>{{end}}
      {{with .Location}}<span class="secondary">{{.}}</span>{{end}}
    </p>
  </div>
  {{if .LastDose}}
  <p class="callout row {{if .NextDose}}warning{{else}}neutral{{end}}">{{template "icon" "clock"}}<strong class="grow">{{template "dose-times" .}}</strong></p>
  {{end}}
  <p class="callout warning" data-unsent-dose="{{.Key}}" hidden>{{template "unsent-dose"}}</p>
  <p class="secondary when-offline">No signal, so dose times may be out of date.</p>
</li>
{{end}}

{{define "dose-times"}}Given {{template "time" .LastDose}}.{{with .NextDose}} Next from {{template "time" .}}.{{end}}{{end}}

{{define "unsent-dose"}}<strong>You logged a dose at <span data-slot="time"></span>. It isn’t sent yet.</strong>{{end}}
