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
.gate .pin::placeholder {
  color: var(--secondary-text);
  font-size: 1rem;
  letter-spacing: 0;
}
.gate h1,
.gate .emergency-hint {
  text-wrap: balance;
}
.gate .emergency-hint a {
  color: var(--alert);
  display: inline-block;
  font-weight: 700;
  margin: -11px -6px;
  padding: 11px 6px;
}
.gate .undelivered {
  text-align: left;
}
