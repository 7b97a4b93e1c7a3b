{{/* The title and the Open Graph tags are the same on every page, so that previews reveal nothing. */}}
{{define "head"}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">
  <title>Backsoon care card</title>
  <meta name="robots" content="noindex">
  <meta name="format-detection" content="telephone=no">
  <meta name="theme-color" content="#ffd3da" media="(prefers-color-scheme:light)">
  <meta name="theme-color" content="#14182a">
  <meta property="og:title" content="Backsoon care card">
  <meta property="og:description" content="Everything your sitter needs, in one link.">
  {{.}}
</head>
{{end}}

{{define "time"}}<time>{{.Text}}<span class="zone"> {{.Zone}}</span></time>{{end}}

{{define "toast"}}<div id="toast" class="toast column" role="status" data-script-owned></div>{{end}}

{{define "detail-and-phone"}}<span class="secondary lines">{{.Detail}}{{if and .Detail .Phone}} · {{end}}<span class="phone">{{.Phone}}</span></span>{{end}}

{{define "contact"}}
<li>
  {{if .DialString}}<a class="contact row" href="tel:{{.DialString}}">{{else}}<div class="contact row">{{end}}
    <span class="grow">
      <strong>{{.Name}}</strong>
      {{template "detail-and-phone" .}}
    </span>
  {{if .DialString}}<span class="circle decorative tone-blue">{{template "icon" "phone"}}</span></a>{{else}}</div>{{end}}
</li>
{{end}}

{{/* Takes the parent's contactView. */}}
{{define "call-or-text"}}
{{if .DialString}}
<div class="wrap">
  <a class="button danger" href="tel:{{.DialString}}">{{template "icon" "phone"}}Call {{.Name}}</a>
  <a class="button" href="sms:{{.DialString}}">{{template "icon" "message"}}Text</a>
</div>
{{else}}
<p>The parent’s number isn’t on this card. Use the one that sent you this link.</p>
{{end}}
{{end}}
