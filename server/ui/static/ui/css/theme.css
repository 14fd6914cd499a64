/* The same fonts and colours as the app. */

@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Fraunces-SemiBold.ttf');
}

:root {
  color-scheme: light;
  --font-body: Figtree, system-ui, sans-serif;
  --font-heading: Fraunces, Georgia, serif;
  --radius-control: 14px;
  --radius-card: 20px;
  --radius-hero: 28px;
  --radius-pill: 999px;
  --background: #f7f3ec;
  --surface: #ffffff;
  --surface-muted: #ede7db;
  --border: #e3dbcc;
  --control-border: #7f8d89;
  --text: #16302e;
  --text-muted: #536562;
  --primary: #14524c;
  --on-primary: #ffffff;
  --primary-tint: #e1eee9;
  --danger: #b3261e;
  --development: #ad4123;
  --development-gradient-start: #f0a47c;
  --development-tint: #fce9df;
  --neutral: #596577;
  --neutral-gradient-start: #bcc3ce;
  --neutral-tint: #eceef2;
  --buffer: #0f6f64;
  --buffer-gradient-start: #74c7b2;
  --buffer-tint: #ddf1ea;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0e1a1a;
    --surface: #182827;
    --surface-muted: #233634;
    --border: #2a3e3c;
    --control-border: #748884;
    --text: #f1ede4;
    --text-muted: #a6b6b2;
    --primary: #8fd6c5;
    --on-primary: #0b2321;
    --primary-tint: #1d3d39;
    --danger: #ff9c92;
    --development: #f7a580;
    --development-gradient-start: #a5502f;
    --development-tint: #3d2820;
    --neutral: #b2bccb;
    --neutral-gradient-start: #5a6575;
    --neutral-tint: #29313a;
    --buffer: #74d4bc;
    --buffer-gradient-start: #1f7568;
    --buffer-tint: #173933;
  }
}

@media print {
  :root {
    --background: #ffffff;
    --radius-card: 10px;
    --radius-hero: 14px;
  }
}

.tone-development,
.tone-harder {
  --tone: var(--development);
  --tone-start: var(--development-gradient-start);
  --tone-tint: var(--development-tint);
}

.tone-neutral,
.tone-similar {
  --tone: var(--neutral);
  --tone-start: var(--neutral-gradient-start);
  --tone-tint: var(--neutral-tint);
}

.tone-buffer,
.tone-better {
  --tone: var(--buffer);
  --tone-start: var(--buffer-gradient-start);
  --tone-tint: var(--buffer-tint);
}
