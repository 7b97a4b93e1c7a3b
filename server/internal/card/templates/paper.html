{{/* The emergency sheet, followed in the full guide by the card's sections. */}}
{{define "paper"}}
{{template "head" .Head}}
<body class="paper type-{{.TypeSize}}">
{{template "icon-sprite"}}
<main class="column stack">
  <header class="page-header wrap">
    <h1>{{.Title}}</h1>
    <p>Backsoon · as of {{.Date}}</p>
  </header>
  {{with .Emergency}}
  <h2 class="panel emergency-number"><a href="tel:{{.Number.DialString}}">In an emergency, call {{.Number.Name}}</a></h2>
  {{template "emergency-details" .}}
  {{end}}
  {{with .Codes}}<ul class="panel list columns">{{range .}}{{template "detail" .}}{{end}}</ul>{{end}}
  {{range .Sections}}{{template "section" .}}{{end}}
</main>
</body>
</html>
{{end}}
