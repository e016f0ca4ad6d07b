.details,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.details {
  padding: 16px 16px 0;
}
section {
  margin-top: 16px;
}
.portrait {
  width: 100%;
  object-fit: cover;
  background: var(--well);
}
.blank {
  padding: 15%;
  object-fit: contain;
}
.overline {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.prose {
  white-space: pre-line;
}
/* Stacked accents could otherwise be made to cover the page. */
.prose,
h1 {
  overflow: hidden;
}
.quote small {
  margin-top: 6px;
}
.gallery {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.gallery img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  object-fit: cover;
  background: var(--well);
}
.trail li {
  display: flex;
  gap: 12px;
  font-size: 0.9375rem;
}
.trail li:not(:last-child) {
  padding-bottom: 16px;
  background: linear-gradient(var(--border), var(--border)) 13px 28px / 2px 100% no-repeat;
}
.trail i {
  flex: none;
  width: 28px;
  height: 28px;
  border-radius: 50%;
}
.trail div {
  padding-top: 2px;
}
.dock {
  position: sticky;
  bottom: 0;
  margin: 4px -16px 0;
  padding: 10px 16px 8px;
  background: var(--page);
  box-shadow: 0 -8px 8px var(--page);
  text-align: center;
}
.dock .button {
  min-height: 56px;
  margin-bottom: 4px;
  font-size: 1.125rem;
}
