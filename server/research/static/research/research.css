/* The plot of a scale's mean and standard deviation, on an axis from 1 to 5. */

td.range-column {
  width: 45%;
}

.range {
  position: relative;
  height: 12px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.range::before,
.range::after {
  content: '';
  position: absolute;
  inset-block: 0;
  border-radius: inherit;
}

.range::before {
  left: max(0%, (var(--mean) - var(--deviation) - 1) * 25%);
  right: max(0%, (5 - var(--mean) - var(--deviation)) * 25%);
  background: var(--neutral-gradient-start);
}

.range::after {
  left: calc((var(--mean) - 1) * 25% - 6px);
  width: 12px;
  background: var(--text);
}

@media screen and (max-width: 40rem) {
  .range-column {
    display: none;
  }
}
