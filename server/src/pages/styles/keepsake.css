header {
  position: absolute;
  left: 0;
  right: 0;
  --primary: var(--cream);
  --primarySoft: var(--plum);
}
.shrine {
  padding: 76px 16px 32px;
  border-radius: 0 0 50% 50% / 0 0 28px 28px;
  background:
    radial-gradient(circle at 50% 100%, #f2b84b30, #f2b84b00 190px),
    linear-gradient(var(--dusk), var(--plum));
  background-color: var(--dusk);
  color: var(--cream);
  text-align: center;
}
.shrine a {
  display: inline-block;
  vertical-align: top;
}
.portrait {
  width: min(260px, 28vh);
  min-width: 150px;
  aspect-ratio: 7 / 8;
  margin: 0 auto;
  border: 2px solid var(--candle);
  border-radius: 160px 160px 24px 24px;
  background: none;
  box-shadow: 0 0 60px #f2b84b33;
}
a .portrait {
  padding: 5px;
}
.blank {
  padding: 40px;
}
.shrine .overline {
  margin: 18px 0 2px;
  color: var(--candle);
}
h1 {
  margin-bottom: 4px;
  font-size: 2.25rem;
}
h1.long {
  font-size: 1.5rem;
}
.dates {
  font-size: 0.875rem;
  opacity: 0.85;
}
.dates span {
  display: inline-block;
  margin: 0 8px;
}
.candle {
  margin-top: 18px;
  color: var(--flame);
  font-size: 0.875rem;
  font-weight: 700;
  background: linear-gradient(var(--cream), var(--flame)) 50% 25px / 14px 24px no-repeat;
}
.candle::before {
  content: '';
  display: block;
  width: 15px;
  height: 15px;
  margin: 0 auto 42px;
  border-radius: 0 60% 50%;
  background: radial-gradient(circle at 65% 65%, var(--flame) 25%, var(--candle) 60%);
  box-shadow: 0 0 22px 5px #f2b84b80;
  transform: translateY(4px) scaleY(1.4) rotate(45deg);
}
@media (prefers-reduced-motion: no-preference) {
  .candle::before {
    animation: flicker 1.8s ease-in-out infinite alternate;
  }
}
@keyframes flicker {
  to {
    transform: translateY(3px) scaleY(1.55) rotate(50deg);
  }
}
.details,
.dock {
  max-width: 620px;
  margin: 0 auto;
}
.details {
  padding-bottom: 16px;
}
/* The button floats, since a bar would cut across the shrine. */
.dock {
  padding-bottom: 12px;
  background: none;
  box-shadow: none;
}
.dock .button {
  box-shadow: 0 4px 16px #2a183059;
}
.dock small {
  display: none;
}
h2 {
  color: var(--primary);
  text-align: center;
}
.story .prose {
  margin-bottom: 8px;
  font-size: 1.0625rem;
  line-height: 1.65;
}
.trail i {
  background: radial-gradient(circle, var(--candle) 5px, var(--accentSoft) 6px);
}
.trail .prose {
  font-style: italic;
}
