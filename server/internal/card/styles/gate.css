.gate {
  gap: 20px;
  max-width: 420px;
  padding-top: 12vh;
  text-align: center;
}
.gate .emblem {
  background: var(--surface);
  height: 84px;
  margin: 0 auto 4px;
  width: 84px;
}
.gate .emblem .icon {
  height: 40px;
  width: 40px;
}
.gate .pin {
  font-size: 1.75rem;
  letter-spacing: 0.4em;
  min-height: 68px;
  text-align: center;
}
.gate .emergency-hint a {
  color: var(--alert);
  display: inline-block;
  font-weight: 700;
  padding: 11px 8px;
}
.gate .undelivered {
  text-align: left;
}
