@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(Inter_700Bold.ttf);
}

:root {
  color-scheme: light dark;
  --background: #f4f3f1;
  --surface: #fff;
  --input: #f7f5f2;
  --control-border: #cfc8bf;
  --text: #1c1917;
  --secondary-text: #6b645e;
  --accent: #f58220;
  --on-accent: #1c1917;
  --glow: rgba(243, 176, 122, 0.42);
  --orange: #a34a00;
  --orange-fill: #fdeedf;
  --green: #047857;
  --green-fill: #e3f6ec;
  --amber: #8a5a00;
  --amber-fill: #fff4d6;
  --red: #be123c;
  --red-fill: #ffe9ec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141210;
    --surface: #1f1c1a;
    --input: #2a2623;
    --control-border: #57504a;
    --text: #fafaf9;
    --secondary-text: #a8a29e;
    --glow: rgba(200, 104, 0, 0.26);
    --orange: #ffad66;
    --orange-fill: #3d2814;
    --green: #4ade9f;
    --green-fill: #14332a;
    --amber: #fbbf24;
    --amber-fill: #3a2e10;
    --red: #fda4af;
    --red-fill: #421c25;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--orange);
  outline-offset: 2px;
}

body {
  min-height: 100vh;
  padding: clamp(24px, 9vh, 120px) 20px 32px;
  background: radial-gradient(420px 320px at top right, var(--glow), transparent) no-repeat
    var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 420px;
  margin: 0 auto;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

p {
  margin-top: 8px;
  color: var(--secondary-text);
}

strong {
  color: var(--text);
}

.card {
  padding: 24px 20px 20px;
  border-radius: 22px;
  background: var(--surface);
}

.well {
  display: block;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.orange {
  background: var(--orange-fill);
  color: var(--orange);
}

.green {
  background: var(--green-fill);
  color: var(--green);
}

.amber {
  background: var(--amber-fill);
  color: var(--amber);
}

.red {
  background: var(--red-fill);
  color: var(--red);
}

label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1.5px solid var(--control-border);
  border-radius: 16px;
  background: var(--input);
  color: inherit;
  font: inherit;
}

input[readonly] {
  border-color: transparent;
  color: var(--secondary-text);
  text-overflow: ellipsis;
}

input:focus-visible {
  outline-offset: -1.5px;
}

input[aria-invalid='true'] {
  border-color: var(--red);
  outline-color: var(--red);
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.password {
  position: relative;
}

.password input {
  padding-right: 4.5rem;
}

.password button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4.5rem;
  border-radius: 16px;
  font-size: 0.875rem;
}

.caption {
  font-size: 0.8125rem;
}

.error {
  color: var(--red);
  font-weight: 700;
}

.action {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  margin-top: 20px;
  border-radius: 18px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-decoration: none;
}

.action:active,
.action:disabled {
  opacity: 0.7;
}

.action + .caption {
  margin-top: 16px;
  text-align: center;
}
