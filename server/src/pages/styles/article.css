main {
  max-width: 680px;
  padding: 8px 16px 0;
}
.lead {
  padding: 24px 20px;
  border-bottom: 4px solid var(--mango);
  border-radius: 20px;
  background: var(--teal);
  color: var(--white);
}
.lead p {
  margin-top: 8px;
}
h2 {
  margin: 28px 0 12px;
}
section .button {
  margin-top: 12px;
}
.steps {
  counter-reset: step;
}
.steps li::before {
  content: counter(step);
  counter-increment: step;
  flex: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--tone);
  font:
    700 13px/24px Headings,
    sans-serif;
  text-align: center;
}
.apology {
  display: grid;
  gap: 16px;
  max-width: 400px;
  margin: 4vh auto;
  text-align: center;
}
.apology img {
  width: 100%;
  max-width: 320px;
  height: auto;
  margin: 0 auto;
}
.apology p {
  color: var(--muted);
}
@media (min-width: 860px) {
  .lead {
    margin-top: 16px;
    padding: 40px 32px;
  }
  .lead h1 {
    font-size: 2.25rem;
  }
}
