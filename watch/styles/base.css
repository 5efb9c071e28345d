@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  color-scheme: dark;
  background: var(--background);
  color: var(--text);
  font:
    400 16px/1.375 Nunito,
    system-ui,
    sans-serif;
  text-size-adjust: 100%;
}

html.theme-sunlight {
  color-scheme: light;
}

ul {
  list-style: none;
}

strong {
  font-weight: 800;
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

a {
  color: inherit;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--gold);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.title {
  font-size: 1.375rem;
  font-weight: 900;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

p {
  text-wrap: pretty;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.overline {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.money {
  color: var(--gold);
  font-weight: 900;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon {
  width: 20px;
  height: 20px;
  flex: none;
  stroke-width: 2.25;
}

.side-A {
  --side: var(--side-a-text);
  --side-tint: var(--side-a-tint);
}

.side-B {
  --side: var(--side-b-text);
  --side-tint: var(--side-b-tint);
}
