/* The team report and the overview. */

.zone-strip {
  display: flex;
  gap: 3px;
  height: 12px;
}
.zone-strip span {
  flex: var(--count) 0 0;
  border-radius: var(--radius-pill);
  background: var(--tone);
}
.zone-strip .tone-neutral {
  background: var(--tone-start);
}

.summary {
  align-items: center;
  gap: 20px 48px;
}

.score-title {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}
.score-title .mean {
  color: var(--tone);
  font: 600 1.25rem var(--font-heading);
}

.mean {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.mean small {
  font: 600 0.8125rem var(--font-body);
}

.priority {
  gap: 12px;
}
.priority .steps {
  color: var(--text-muted);
}

.strength {
  border-color: transparent;
  background: var(--tone-tint);
}

.zone-label {
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.score-row,
.score-value {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
}
.score-value {
  justify-content: end;
  margin-left: auto;
}

.bar-list {
  flex: 1;
  justify-content: space-between;
}

.bar {
  position: relative;
  height: 12px;
  margin-top: 6px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.bar::before {
  content: '';
  position: absolute;
  inset-block: 0;
  width: calc((var(--mean) - 1) * 25%);
  border-radius: inherit;
  background: linear-gradient(to right, var(--tone-start), var(--tone));
}

/* The zone boundaries, at 2.5 and 3.5. */
.bar::after {
  content: '';
  position: absolute;
  inset: 0 calc(37.5% - 1px);
  border-inline: 2px solid var(--surface);
}

.axis {
  display: flex;
  justify-content: space-between;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.change-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: 0 40px;
}
.change-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding-block: 10px;
  border-top: 1px solid var(--border);
}
.change-list li > div {
  flex: 1 1 9rem;
}
.change-list .pill {
  align-self: center;
  font-variant-numeric: tabular-nums;
}

.disclosure summary {
  list-style: none;
}
.disclosure summary::-webkit-details-marker {
  display: none;
}
.disclosure summary.text-link {
  color: var(--primary);
  font-weight: 600;
}
.disclosure[open] summary .icon {
  rotate: 180deg;
}

.action-plan td {
  border-left: 1px solid var(--border);
}
.action-plan tbody tr {
  height: 64px;
}
.action-plan thead th + th {
  padding-left: 12px;
}
.action-plan thead th:nth-child(2) {
  width: 44%;
}

.signatures {
  --column-width: 10rem;
  column-gap: 32px;
}
.signatures p {
  margin-top: 40px;
  padding-top: 6px;
  border-top: 1px solid var(--control-border);
}

.method h3 {
  font: 600 1rem/1.5 var(--font-body);
}
.method .columns {
  gap: 16px 40px;
}

.heat-map {
  width: 100%;
  border-spacing: 3px;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
.heat-map tr {
  break-inside: avoid;
}
.heat-map th[scope='colgroup'] {
  padding-bottom: 6px;
  border-bottom: 1px solid var(--border);
  text-align: start;
}

.heat-map .scale-heading {
  padding-block: 8px;
  font-size: 0.8125rem;
  font-weight: 400;
  vertical-align: bottom;
}
.heat-map .scale-heading span {
  margin: 0 auto;
  display: block;
  rotate: 180deg;
  text-align: start;
  white-space: nowrap;
  writing-mode: vertical-rl;
}

.heat-map .team-heading {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 11rem;
  min-width: 8rem;
  padding-right: 10px;
  background: var(--surface);
  box-shadow: -3px 0 0 3px var(--surface);
  line-height: 1.3;
  overflow-wrap: anywhere;
  text-align: start;
  vertical-align: middle;
}

.heat-map thead .team-heading {
  padding-bottom: 8px;
  vertical-align: bottom;
}
.heat-map .team-heading a {
  display: block;
  padding-block: 3px;
  font-size: 0.9375rem;
}
.heat-map .team-heading small {
  display: block;
  font-size: 0.8125rem;
}

.heat-map td {
  min-width: 42px;
  height: 52px;
  padding: 4px 2px;
  border-radius: 8px;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  white-space: nowrap;
}

.heat-map td .icon {
  display: block;
  margin: 0 auto 2px;
  width: 1em;
  height: 1em;
}
.heat-map .resource + .demand {
  position: relative;
}
.heat-map .resource + .demand::before {
  content: '';
  position: absolute;
  inset: -2px auto -2px -2px;
  border-left: 1px solid var(--control-border);
}
.heat-map td.is-pronounced {
  background: var(--tone);
  color: var(--surface);
}

.heat-map td.is-suppressed {
  padding-inline: 14px;
  border: 1px dashed var(--border);
  color: var(--text-muted);
  font-weight: 400;
  text-align: start;
}
.heat-map td.is-suppressed .icon {
  display: inline;
  margin: 0 4px 0 0;
}
.heat-map tbody + tbody::before {
  content: '';
  display: table-row;
  height: 8px;
}

@media screen and (max-width: 30rem) {
  /* A width in rem would let the sticky column cover the table when text is enlarged. */
  .heat-map .team-heading {
    width: 112px;
    min-width: 112px;
  }
  .table.action-plan :is(th, td) {
    padding-right: 4px;
    font-size: 0.75rem;
  }
  .action-plan thead th + th {
    padding-left: 6px;
  }
}

@page {
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    color: var(--text-muted);
    font: 9px var(--font-body);
  }
}

@page landscape {
  size: A4 landscape;
}

@media print {
  .page-landscape {
    page: landscape;
  }
  .page-landscape .site-header {
    position: absolute;
    top: 0;
    right: 0;
  }
  .bar {
    height: 8px;
    margin-top: 3px;
  }
  .bar-list {
    gap: 7px;
  }
  .method .columns {
    --column-width: 14rem;
    column-gap: 20px;
  }
  .action-plan tbody tr {
    height: 110px;
  }
  .change-list {
    grid-template-columns: repeat(3, 1fr);
    column-gap: 16px;
  }
  .change-list .pill {
    padding: 2px 8px;
  }
  .heat-map {
    border-spacing: 2px;
  }
  .heat-map .team-heading a {
    padding: 0;
  }
  .change-list li {
    padding-block: 3px;
  }
  .disclosure summary.text-link {
    display: none;
  }
  .disclosure::details-content {
    content-visibility: visible;
  }
  .heat-map td {
    min-width: 36px;
    height: 28px;
    padding: 1px;
  }
}
