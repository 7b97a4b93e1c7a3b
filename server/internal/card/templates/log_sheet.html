{{define "log-sheet"}}
<section id="log" class="overlay sheet-overlay" role="dialog" aria-labelledby="log-title" tabindex="-1">
  <a class="backdrop" href="#close" tabindex="-1" aria-hidden="true"></a>
  {{/* The action's fragment reopens the sheet when the server refuses the form. */}}
  <form id="log-form" class="column stack sheet" method="post" action="{{.Path}}/log#log" data-maximum-text-length="{{.LogForm.MaximumTextLength}}">
    <div class="row sheet-header">
      <h2 id="log-title" class="grow">What happened?</h2>
      <a class="circle emergency-shortcut" href="#emergency" aria-label="Emergency">{{template "icon" "emergency"}}</a>
      <a class="circle plain" href="#close" aria-label="Close">{{template "icon" "close"}}</a>
    </div>
    <input id="log-session" type="hidden" name="sessionId" value="{{.SessionID}}">
    <input id="log-version" type="hidden" name="version" value="{{.Version}}">
    {{with .LogForm}}
    <div class="tiles" role="radiogroup" aria-labelledby="log-title">
      {{range .Types}}
      <label class="choice tone-{{.Tone}}">
        <input type="radio" name="type" value="{{.Value}}" data-label="{{.Label}}" required{{if eq .Value $.LogForm.Draft.Type}} checked{{end}}>
        <span class="tile">{{template "icon" .Value}}{{.Label}}</span>
      </label>
      {{end}}
    </div>
    <div id="incident-help" class="callout alert stack for-incident">
      <p><strong>If it can’t wait, phone first.</strong></p>
      {{template "call-or-text" $.Parent}}
    </div>
    {{if .Medicines}}{{template "medicine-options" $}}{{end}}
    {{with .Subjects}}
    <fieldset id="subject-options" class="subject-options">
      <legend class="label">Who?</legend>
      <div class="wrap">
        {{range .}}
        <label id="subject-{{.ID}}" class="choice">
          <input type="checkbox" name="{{.Field}}" value="{{.ID}}" data-label="{{.Label}}"{{if .IsChecked}} checked{{end}}>
          <span class="chip">{{.Label}}</span>
        </label>
        {{end}}
      </div>
    </fieldset>
    {{end}}
    <div id="log-details" class="wrap log-details">
      <div class="note-field">
        <label class="label" for="log-text">Anything to add? (optional)</label>
        <textarea id="log-text" class="field" name="text" rows="1">{{.Draft.Text}}</textarea>
      </div>
      <div class="time-field">
        <label class="label" for="log-time">When?</label>
        <select id="log-time" class="field" name="minutesAgo">
          {{range .Times}}<option value="{{.Value}}"{{if eq .Value $.LogForm.Draft.MinutesAgo}} selected{{end}}>{{.Label}}</option>{{end}}
        </select>
      </div>
    </div>
    <p id="log-error" class="error" role="alert" data-script-owned>{{.Draft.Problem}}</p>
    {{end}}
    <button id="log-submit" class="button" data-script-owned{{if .IsPreview}} disabled{{end}}>Log it</button>
  </form>
</section>
{{end}}

{{define "medicine-options"}}
<fieldset id="medicine-options" class="medicine-options for-medication">
  <legend class="label">Which medicine?</legend>
  <div class="stack">
    {{range .LogForm.Medicines}}
    <div id="medicine-{{.Key}}" class="stack medicine-choice">
      <label class="choice">
        <input class="listed-medicine" type="radio" name="medicine" value="{{.Key}}" data-child-id="{{.ChildID}}" data-medicine-id="{{.ID}}" data-label="{{.Label}}" data-is-rescue="{{.IsRescue}}"{{if eq .Key $.LogForm.Draft.Medicine}} checked{{end}}>
        <span class="medicine-option"><strong>{{.Label}}</strong><span class="secondary">{{.Instructions}}</span></span>
      </label>
      {{if .IsRescue}}
      <div class="callout alert stack">
        <p><strong>This is a rescue medicine, so it is logged as an incident.</strong>{{if .LastDose}} {{template "dose-times" .}}{{end}}</p>
        {{template "call-or-text" $.Parent}}
      </div>
      {{else if .Warning}}
      <input type="hidden" name="warnedMedicines" value="{{.Key}}">
      <div class="callout warning stack">
        <p><strong>{{.Warning}}</strong> {{template "dose-times" .}} Ask the parent first. If it’s already given, record it anyway.</p>
        {{template "call-or-text" $.Parent}}
      </div>
      {{else if .LastDose}}
      <p class="callout neutral">{{template "dose-times" .}}</p>
      {{end}}
      {{if not .IsRescue}}
      <div id="unsent-dose-{{.Key}}" class="callout warning stack" data-unsent-dose="{{.Key}}" hidden>
        <p>{{template "unsent-dose"}} Check the time between doses.</p>
        {{template "call-or-text" $.Parent}}
      </div>
      {{end}}
    </div>
    {{end}}
    <label id="other-medicine" class="choice">
      <input type="radio" name="medicine" value="other"{{if eq .LogForm.Draft.Medicine "other"}} checked{{end}}>
      <span class="medicine-option"><strong>Something else</strong></span>
    </label>
    <p class="secondary when-offline">No signal, so dose times may be out of date.</p>
  </div>
</fieldset>
{{end}}
