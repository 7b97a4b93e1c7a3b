{{/* Every page that shows no card: PIN, locked, inactive, neutral and error. */}}
{{define "gate"}}
{{template "head" .Head}}
<body data-page="{{.Kind}}">
{{template "icon-sprite"}}
<main class="column stack gate">
  <span class="circle emblem">{{template "icon" .Icon}}</span>
  <header class="stack">
    <h1 tabindex="-1">{{.Title}}</h1>
    <p>{{.Message}}</p>
  </header>

  {{if eq .Kind "pin"}}
  <form class="panel stack" method="post" action="{{.Path}}/pin">
    <label class="visually-hidden" for="pin">PIN</label>
    <input id="pin" class="field pin" name="pin" inputmode="numeric" autocomplete="one-time-code" placeholder="4 to 6 digits" maxlength="20" required autofocus{{if .PINProblem}} aria-invalid="true" aria-describedby="pin-error"{{end}}>
    {{with .PINProblem}}<p id="pin-error" class="error" role="alert">{{.}}</p>{{end}}
    <button class="button">Open the card</button>
  </form>
  {{else if eq .Kind "neutral"}}
  <form class="stack" method="post" action="{{.Path}}/open"><button class="button">Open the card</button></form>
  {{else if ne .Kind "inactive"}}
  <a class="button" href="{{.Path}}">Try again</a>
  {{end}}

  {{template "emergency-hint" .EmergencyNumber}}

  <section id="undelivered" class="panel stack undelivered"{{if not .UndeliveredText}} hidden{{end}}>
    <h2>Not sent</h2>
    <p class="secondary">The parent didn’t get this. Copy it or text it before you close this page.</p>
    <p id="undelivered-text" class="callout neutral lines">{{.UndeliveredText}}</p>
    <a id="undelivered-sms" class="button" href="sms:?&amp;body={{.UndeliveredText}}">Send as a text</a>
    <button class="chip tinted needs-script" type="button" data-copy="undelivered-text">Copy</button>
  </section>
</main>
{{template "toast"}}
{{getScriptTags}}
</body>
</html>
{{end}}

{{/* Takes the emergency number's contactView, which is empty when the link is unknown. */}}
{{define "emergency-hint"}}
<p class="emergency-hint">
  {{if .DialString}}
  In an emergency, <a href="tel:{{.DialString}}">call {{.Name}}</a>
  {{else}}
  In an emergency, call emergency services, such as <a href="tel:911">911</a> or <a href="tel:112">112</a>
  {{end}}
</p>
{{end}}

{{/* Replaces a card that has outlived its link, or 24 hours, without reaching the server. */}}
{{define "no-signal-page"}}
<template id="no-signal-page">
  <main class="column stack gate">
    <header class="stack">
      <h1 tabindex="-1">This copy has expired</h1>
      <p>Find a signal to see the card again. What you logged is still on this phone.</p>
    </header>
    <a class="button" href="?">Try again</a>
    {{template "emergency-hint" .}}
  </main>
</template>
{{end}}
