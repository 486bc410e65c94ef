/* Fonts, design tokens, element defaults and text styles. */

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Roboto-Bold.ttf');
}

:root {
  --primary: #111111;
  --primary-hover: #333333;
  --text-secondary: #666666;
  --text-on-primary: #cccccc;
  --background: #f8f8f8;
  --surface: #ffffff;
  --fill: #f0f0f0;
  --border: #e4e4e4;
  --control-border: #8c8c8c;
  --accent: #b5451f;
  --accent-fill: #fbece6;
  --success: #1f7a3a;
  --success-fill: #e4f3e8;
  --warning: #8a5a00;
  --warning-fill: #fff3d6;
  --danger: #c01818;
  --danger-fill: #fbe9e9;
  --font-heading: Montserrat, sans-serif;
  --font-body: Roboto, sans-serif;
  --radius-control: 3px;
  --radius-card: 8px;
  --control-height: 44px;
  --sidebar-width: 220px;
}

*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--primary);
  font: 400 0.9375rem/1.45 var(--font-body);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
h1 {
  font: 700 1.625rem/1.25 var(--font-heading);
}
h2 {
  font: 700 1rem/1.3 var(--font-heading);
}
h3 {
  font: 700 0.875rem/1.3 var(--font-heading);
}
strong {
  font-weight: 500;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  vertical-align: middle;
}
.eyebrow {
  color: var(--text-secondary);
  font: 700 0.6875rem/1rem var(--font-heading);
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.muted {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font: 400 0.8125rem/1.4 var(--font-body);
}
.nowrap {
  white-space: nowrap;
}
.multiline {
  white-space: pre-line;
}
.text-link {
  align-self: start;
  padding-block: 11px;
  font-weight: 500;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
