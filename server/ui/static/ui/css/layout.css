/* Element defaults, the page frame and layout primitives. */

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  width: min(100% - 40px, 76rem);
  min-height: 100vh;
  margin-inline: auto;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 var(--font-body);
  overflow-wrap: break-word;
  print-color-adjust: exact;
}

h1,
h2,
h3 {
  font-family: var(--font-heading);
  font-weight: 600;
  line-height: 1.25;
  text-wrap: balance;
}

h1 {
  font-size: clamp(1.75rem, 5vw, 2.25rem);
}
h2 {
  font-size: 1.375rem;
}
h3 {
  font-size: 1.25rem;
}

strong,
th {
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 0.2em;
}

button,
input {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}
.caption {
  color: var(--text-muted);
  font: 400 0.875rem/1.45 var(--font-body);
}
.eyebrow {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}
.headline {
  font: 600 clamp(1.375rem, 4vw, 1.625rem) / 1.27 var(--font-heading);
}
.phrase {
  display: inline-block;
  max-width: 100%;
}
.prose {
  max-width: 44rem;
}

.visually-hidden,
.icon-sprite,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -0.2em;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack--tight {
  gap: 4px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 20px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column-width, 17rem)), 1fr));
  gap: 16px;
}

.columns--wide {
  --column-width: 24rem;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 32px;
  padding-block: 12px 48px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 32px;
  padding-block: 20px;
}

.site-header nav {
  flex: 1 1 auto;
}
.site-header form {
  margin-inline: auto -20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  color: var(--text);
  font: 600 1.25rem var(--font-heading);
  text-decoration: none;
}

.brand img {
  flex: none;
  border-radius: 11px;
}

.tab {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  padding: 4px 16px;
  border: 4px solid transparent;
  border-radius: var(--radius-pill);
  background: none padding-box;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.tab:hover {
  background-color: var(--surface-muted);
}
.tab[aria-current] {
  background-color: var(--primary-tint);
  color: var(--primary);
}

.site-footer {
  padding-block: 16px;
  border-top: 1px solid var(--border);
}

@media screen and (max-width: 24em) {
  main {
    hyphens: auto;
  }
}

@media screen and (max-width: 40rem) {
  .site-header {
    column-gap: 8px;
  }
  .site-header nav {
    flex-basis: 100%;
    order: 1;
  }
}

@page {
  size: A4;
  margin: 14mm;
}

@media print {
  html {
    font-size: 12px;
  }
  body {
    display: block;
    width: auto;
    min-height: 0;
  }
  main {
    gap: 20px;
    padding: 0;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  .stack,
  .columns {
    gap: 10px;
  }
  .stack--tight {
    gap: 2px;
  }
  .site-header {
    padding-block: 0 8px;
  }
  .site-header nav,
  .site-header form,
  .site-footer,
  .screen-only {
    display: none !important;
  }
  .keep-together {
    break-inside: avoid;
  }
}
