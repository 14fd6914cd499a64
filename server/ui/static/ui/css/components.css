/* Components that several pages share. */

.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: 48px;
  padding: 8px 22px;
  border: 1px solid transparent;
  border-radius: var(--radius-hero);
  text-align: center;
  background: var(--surface-muted);
  color: var(--text);
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
  text-decoration: none;
  transition: filter 150ms;
}

.button:hover {
  filter: brightness(0.95);
}
.button:active {
  filter: brightness(0.87);
}
.button:disabled {
  cursor: not-allowed;
  filter: none;
  opacity: 0.5;
}
.button--primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button--outlined {
  border-color: var(--border);
  background: var(--surface);
}

.text-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  max-width: 100%;
  min-height: 48px;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.text-link:hover {
  text-decoration: underline;
}
.text-link--back {
  margin-block: -20px -32px;
}

.pill {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  max-width: 100%;
  padding: 5px 12px;
  border-radius: 16px;
  background: var(--tone-tint, var(--primary-tint));
  color: var(--tone, var(--primary));
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.menu {
  position: relative;
}
.menu summary {
  list-style: none;
}
.menu summary::-webkit-details-marker {
  display: none;
}

.menu ul {
  position: absolute;
  z-index: 2;
  width: 100%;
  margin-top: 6px;
  padding: 6px;
  box-shadow: 0 12px 32px rgb(0 0 0 / 14%);
}

.menu .tab {
  display: flex;
  border-radius: var(--radius-control);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  background: var(--primary-tint);
}

.notice .icon {
  margin-top: 0.17em;
  color: var(--primary);
}
.notice--error {
  background: var(--development-tint);
}
.notice--error .icon {
  color: var(--danger);
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 40px;
}
.stats > div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
}
.stats dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.stats dd {
  color: var(--tone, inherit);
  font: 600 1.625rem/1.3 var(--font-heading);
}

.rows > li {
  padding-block: 14px;
  border-top: 1px solid var(--border);
}
.rows > li:first-child {
  padding-top: 0;
  border-top: 0;
}
.rows > li:last-child {
  padding-bottom: 0;
}

.steps {
  display: grid;
  gap: 12px;
  counter-reset: step;
}
.steps > li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  counter-increment: step;
}

.steps > li::before {
  content: counter(step);
  flex: none;
  width: 2em;
  border-radius: 50%;
  background: var(--tone-tint, var(--primary-tint));
  color: var(--tone, var(--primary));
  font-size: 0.75em;
  font-weight: 600;
  line-height: 2;
  text-align: center;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.field label {
  font-weight: 600;
}
.field .errorlist {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--surface);
}

.field input[aria-invalid] {
  border: 2px solid var(--danger);
}

/* position: relative keeps the visually hidden text inside the scrolling area. */
.table-scroll {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
.table :is(th, td) {
  padding: 12px 16px 12px 0;
  text-align: start;
}
.table :is(th, td):last-child {
  padding-right: 0;
}
.table thead th {
  padding-top: 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  vertical-align: bottom;
}
.table tbody tr {
  border-top: 1px solid var(--border);
  break-inside: avoid;
}
.table .numeric {
  text-align: end;
}

/* A card with an illustration beside its content, or above it on a phone. */
.panel {
  display: grid;
  grid-template-columns: 3fr 2fr;
  padding: 0;
  overflow: hidden;
  border-radius: var(--radius-hero);
}

.panel > img {
  order: 1;
  width: 100%;
  height: 0;
  min-height: 100%;
  object-fit: cover;
}
.panel > div {
  align-self: center;
  padding: 32px;
}

.panel--form {
  grid-template-columns: 1fr 1fr;
  width: min(100%, 60rem);
  min-height: 32rem;
  margin: auto;
}

.panel--form > div {
  padding: 48px;
}

.empty-state {
  align-items: center;
  width: min(100%, 30rem);
  margin: auto;
  padding-block: 16px;
  text-align: center;
}

.empty-state > * {
  max-width: 100%;
}
.empty-state img {
  width: 180px;
  height: 180px;
  margin-bottom: 8px;
  border-radius: 50%;
  object-fit: cover;
}
.empty-state :is(h1, h2) {
  font-size: 1.625rem;
}

@media screen and (max-width: 48rem) {
  .card:not(.panel, ul),
  .panel > div {
    padding: 20px;
  }
  .panel {
    grid-template-columns: 100%;
    min-height: 0;
    margin-block: 0;
  }
  .panel > img {
    order: 0;
    height: auto;
    max-height: 220px;
    aspect-ratio: 2;
    object-position: 50% 66%;
    min-height: 0;
  }
  .stats {
    column-gap: 24px;
  }
}

@media screen and (max-width: 30rem) {
  .actions,
  .actions .menu,
  .actions summary {
    width: 100%;
  }
  .actions .button {
    flex: 1 1 auto;
    padding-inline: 14px;
  }
}

@media print {
  .card:not(.panel),
  .panel > div {
    padding: 14px;
  }
  .rows > li,
  .table :is(th, td) {
    padding-block: 6px;
  }
  .steps {
    gap: 6px;
  }
  .table-scroll {
    overflow: visible;
  }
}
