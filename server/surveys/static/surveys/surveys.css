/* The surveys page and the printable invitation. */

.code {
  font-family: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
  font-weight: 600;
  letter-spacing: 0.12em;
  hyphens: none;
  overflow-wrap: anywhere;
}

.code-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
}
.card .rows > .code-row {
  padding-block: 6px;
}
.code-row strong {
  flex: 1 1 12rem;
}
.code-chip {
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
}

.awaiting-reports {
  border-color: var(--primary);
}
.awaiting-reports > div {
  flex: 1 1 24rem;
}

.invitation-list {
  display: grid;
  gap: 32px;
  width: min(100%, 48rem);
  margin-inline: auto;
}

.invitation {
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-hero);
  background: var(--surface);
}
.invitation > img {
  display: block;
  width: 100%;
  aspect-ratio: 2;
  object-fit: cover;
  object-position: 50% 66%;
}
.invitation > div {
  gap: 24px;
  padding: clamp(20px, 5vw, 40px);
}
.invitation h2 {
  font-size: clamp(1.625rem, 5vw, 2.25rem);
}
.invitation .columns {
  --column-width: 13rem;
}
.invitation dl > div {
  padding: 16px 20px;
  border-radius: var(--radius-control);
  background: var(--primary-tint);
}
.invitation strong {
  display: inline-block;
}
.invitation dt {
  font-size: 0.875rem;
  font-weight: 600;
}
.invitation dd {
  color: var(--primary);
  font-size: clamp(1.375rem, 5vw, 1.875rem);
}

@media print {
  .page-invitations .site-header {
    display: none;
  }
  .page-invitations main,
  .invitation-list {
    display: block;
    width: auto;
  }
  .invitation {
    border: 0;
    border-radius: 0;
    font-size: 15px;
    break-inside: avoid;
  }
  .invitation + .invitation {
    break-before: page;
  }
  .invitation > img {
    border-radius: 20px;
  }
  .invitation > div {
    gap: 22px;
    padding: 28px 0 0;
  }
  .invitation h2 {
    font-size: 32px;
  }
  .invitation h3 {
    font-size: 19px;
  }
  .invitation dd {
    font-size: 30px;
  }
  .invitation :is(dt, .eyebrow, .caption) {
    font-size: 13px;
  }
}
