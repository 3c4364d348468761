:root {
  --gradient: #ffd6dd, #eceafb, #d9f5dc;
  --card: #fff;
  --well: #f4f6fb;
  --ink: #2e3a59;
  --muted: #4b5563;
  --rose: #b8324f;
  --blue: #1f66b8;
  font:
    clamp(106%, 1vw + 80%, 125%) / 1.7 'M PLUS Rounded 1c',
    ui-rounded,
    'Hiragino Maru Gothic ProN',
    'BIZ UDPGothic',
    system-ui,
    sans-serif;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --gradient: #2a1c27, #191b2e, #14241f;
    --card: #252a3d;
    --well: #1c2031;
    --ink: #e8eaf3;
    --muted: #aeb5c8;
    --rose: #f59fb0;
    --blue: #8dbbf5;
    color-scheme: dark;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  min-height: 100vh;
  padding: 0 0.8rem 3rem;
  color: var(--ink);
  background: linear-gradient(135deg, var(--gradient));
  overflow-wrap: anywhere;
}
main {
  max-width: 44rem;
  margin: auto;
}
main > * + *,
.card > * + * {
  margin-top: 1rem;
}
h1 {
  font-size: clamp(1.35rem, 4vw, 1.8rem);
  line-height: 1.4;
}
h2,
.narrow h1 {
  font-size: 1.2rem;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  padding: 1.2rem;
  font-weight: bold;
}
.brand svg {
  width: 2.2rem;
}
.card {
  padding: clamp(1.1rem, 4vw, 2.2rem);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 2px 6px #10192b14;
}
.narrow {
  max-width: 28rem;
  margin-inline: auto;
}
.centred {
  text-align: center;
  text-wrap: balance;
  word-break: auto-phrase;
}
.kicker {
  color: var(--rose);
  font-weight: bold;
}
.quiet {
  color: var(--muted);
  font-size: 0.9rem;
}
.prose {
  white-space: pre-wrap;
}
.lead {
  font-size: 1.1rem;
  line-height: 1.9;
}
.well {
  padding: 0.7rem 1rem;
  border-radius: 12px;
  background: var(--well);
  break-inside: avoid;
}
.signature {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.7rem;
}
.code {
  font-size: 1.4rem;
  font-weight: bold;
  letter-spacing: 0.1em;
  -webkit-user-select: all;
  user-select: all;
}
.button {
  display: block;
  padding: 0.7rem 1rem;
  border-radius: 2rem;
  color: var(--card);
  background: var(--blue);
  font-weight: bold;
  text-decoration: none;
}

/* Each photo's width follows its shape, so a row has one height and nothing is cropped. */
.photos {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.6rem;
}
.photos a {
  flex: calc(var(--ratio) * 100) 1 calc(var(--ratio) * 13rem);
  max-width: calc(var(--ratio) * var(--tallest, 32rem));
  min-width: 0;
  break-inside: avoid;
}
.photos img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
  background: var(--well);
}

@media print {
  :root {
    --tallest: 20rem;
    font-size: 12pt;
  }
  body {
    min-height: 0;
    padding: 0;
    background: none;
  }
  h2 {
    break-after: avoid;
  }
  .card {
    padding: 0;
    box-shadow: none;
  }
  .screen-only {
    display: none;
  }
}
