main {
  max-width: 560px;
}
.hero {
  position: relative;
  margin: 0 16px;
  overflow: hidden;
  border-radius: 20px;
}
.portrait {
  height: min(100vw - 32px, 44vh);
  min-height: 220px;
}
.status {
  position: absolute;
  top: 12px;
  left: 12px;
  padding: 5px 14px;
  border-radius: 99px;
  background: var(--fill);
  color: var(--on);
  font-weight: 700;
  font-size: 0.875rem;
}
.missing .status {
  position: static;
  border-radius: 0;
  font:
    700 1.125rem/1.4 Headings,
    sans-serif;
  letter-spacing: 0.18em;
  text-align: center;
  text-transform: uppercase;
}
.missing .portrait {
  height: min(100vw - 32px, 42vh);
}
h1.long {
  font-size: 1.375rem;
}
.fact {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--tint);
  font-size: 0.9375rem;
  line-height: 1.4;
}
.fact b {
  display: block;
  font-size: 1rem;
}
.fact b span {
  display: inline-block;
}
.fact .icon,
.fact .overline {
  color: var(--tone);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips li {
  padding: 4px 12px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 700;
}
.figures {
  display: flex;
  gap: 8px;
}
.figures li {
  flex: 1;
  padding: 12px 4px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
.figures b {
  display: block;
  color: var(--text);
  font:
    700 1.5rem/1.3 Headings,
    sans-serif;
}
.trail i {
  background: var(--missingSoft);
  color: var(--missing);
  font:
    700 13px/28px Headings,
    sans-serif;
  text-align: center;
}
.trail li:first-child i {
  background: var(--missing);
  color: var(--onFill);
}
.ballot {
  display: grid;
  gap: 8px;
}
.ballot li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: linear-gradient(90deg, var(--accentSoft) var(--share), var(--card) 0);
  white-space: nowrap;
}
.ballot b {
  white-space: normal;
}
@media (min-width: 860px) {
  main {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    gap: 8px;
    max-width: 1000px;
    padding-top: 24px;
  }
  .hero {
    position: sticky;
    top: 24px;
  }
  .hero .portrait {
    height: auto;
    aspect-ratio: 1;
  }
  .details {
    padding-top: 0;
  }
  h1 {
    font-size: 2.5rem;
  }
  h1.long {
    font-size: 1.75rem;
  }
}
