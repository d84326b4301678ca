:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #020617);
  --card: light-dark(#fff, #0f172a);
  --border: light-dark(#e2e8f0, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#475569, #94a3b8);
}
body {
  max-width: 1120px;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  font-size: 32px;
}
h2 {
  margin: 28px 0 0;
  font-size: 17px;
}
p {
  margin: 2px 0 0;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  column-gap: 32px;
}
.card {
  margin: 10px 0 0;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
form.card {
  padding: 16px;
}
li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li > div {
  flex: 1;
}
button {
  min-height: 44px;
  margin: 0 4px 10px 0;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.muted {
  color: var(--muted);
  font-size: 13px;
}
.selectable {
  user-select: all;
}
.body {
  white-space: pre-line;
}
.code {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 2px;
}
.channel {
  width: 56px;
  padding: 3px 0;
  border-radius: 12px;
  color: #fff;
  font-size: 12px;
  font-weight: 600;
  text-align: center;
  text-transform: uppercase;
}
.critical,
.push {
  background: #dc2626;
}
.major,
.voice {
  background: #b45309;
}
.info,
.mail {
  background: #2563eb;
}
.sms {
  background: #047857;
}
