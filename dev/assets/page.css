@font-face {
  font-family: Inter;
  src: url(fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  src: url(fonts/Montserrat-Bold.ttf);
}

:root {
  --teal: #0b5369;
  --tint: #e3eff2;
  --text: #0f2933;
  --muted: #566d79;
  --border: #dce6e9;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1040px;
  margin: auto;
  padding: 32px 16px;
  background: #f6fafa;
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
}
h1,
h2,
.time {
  font-family: Montserrat, sans-serif;
  font-weight: 700;
}
h1 {
  font-size: 26px;
  line-height: 32px;
}
h2 {
  margin-bottom: 8px;
  font-size: 18px;
  line-height: 24px;
}
p,
span {
  color: var(--muted);
}

header,
form,
li {
  display: flex;
  align-items: center;
  gap: 12px;
}
header {
  flex-wrap: wrap;
  margin-bottom: 24px;
}
header img {
  border-radius: 50%;
}
header div {
  flex: 1 1 240px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 6px rgb(0 0 0 / 8%);
}
form {
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

li {
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li:last-child {
  padding-bottom: 0;
}
li div {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
small,
code {
  padding: 3px 10px;
  border-radius: 999px;
  font:
    700 12px/18px Inter,
    sans-serif;
  vertical-align: middle;
  white-space: nowrap;
}
small {
  background: var(--tint);
  color: var(--teal);
}
code {
  background: #fff4da;
  color: #7a5000;
  font-size: 14px;
  letter-spacing: 1px;
  user-select: all;
}

.time {
  margin: 16px 0 8px;
  color: var(--teal);
  font-size: 28px;
  line-height: 34px;
}
.empty {
  margin-top: 12px;
  padding: 32px 16px;
  border: 1px dashed var(--border);
  border-radius: 12px;
  text-align: center;
}
.button {
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--teal);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.soft {
  background: var(--tint);
  color: var(--teal);
}
.mango {
  background: #ffb627;
  color: var(--text);
}
