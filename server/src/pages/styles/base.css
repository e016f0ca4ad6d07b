* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
html {
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
  scroll-padding-bottom: 110px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    Roboto,
    -apple-system,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: break-word;
}
main {
  flex: 1;
  width: 100%;
  margin: 0 auto;
}
h1,
h2,
.brand {
  font-family: Headings, system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.2;
}
h1 {
  font-size: 1.75rem;
  text-wrap: balance;
}
h2 {
  font-size: 1.125rem;
}
ul,
ol {
  list-style: none;
}
a {
  color: var(--primary);
}
a:active {
  opacity: 0.75;
}
img,
small {
  display: block;
}
small {
  color: var(--muted);
  font-size: 0.8125rem;
}
header {
  display: flex;
  justify-content: space-between;
  width: 100%;
  max-width: 1000px;
  margin: 0 auto;
  padding: 6px 16px;
}
header a,
footer a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}
header a {
  text-decoration: none;
}
.brand {
  font-size: 1.25rem;
}
.language span {
  padding: 6px 14px;
  border-radius: 99px;
  background: var(--primarySoft);
  font-size: 0.875rem;
  font-weight: 700;
}
footer {
  margin-top: 24px;
  padding: 24px 16px;
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 24px;
}
/* A tone: its fill, the text on that, its tint, and the text on that. */
body,
.primary {
  --fill: var(--primary);
  --on: var(--onFill);
  --tint: var(--primarySoft);
  --tone: var(--primary);
}
.soft {
  --fill: var(--primarySoft);
  --on: var(--primary);
}
.good {
  --fill: var(--good);
  --tint: var(--goodSoft);
  --tone: var(--good);
}
.missing {
  --fill: var(--missing);
  --tint: var(--missingSoft);
  --tone: var(--missing);
}
.accent {
  --fill: var(--accent);
  --on: var(--onAccent);
  --tint: var(--accentSoft);
  --tone: var(--accentText);
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 50px;
  padding: 8px 20px;
  border-radius: 14px;
  background: var(--fill);
  color: var(--on);
  font-weight: 700;
  text-decoration: none;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 6px #0000000d;
}
.points {
  display: grid;
  gap: 12px;
  font-size: 0.9375rem;
}
.points li {
  display: flex;
  gap: 12px;
}
.points .icon {
  color: var(--tone);
}
