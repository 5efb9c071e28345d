.legal {
  display: grid;
  gap: var(--space-md);
  width: 100%;
  max-width: 720px;
  margin: 0 auto;
  padding: var(--space-xl) var(--space-md);
  overflow-wrap: anywhere;
}

.legal h1 {
  padding: 0 var(--space-xs);
  font-size: 2rem;
  font-weight: 900;
  line-height: 1.2;
}

.legal-summary {
  padding: 0 var(--space-xs) var(--space-md);
  color: var(--gold);
  font-size: 1.125rem;
  font-weight: 700;
}

.legal section {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  color: var(--text-secondary);
  line-height: 1.5;
}

.legal h2 {
  font-size: 1.125rem;
  font-weight: 800;
}

.legal :is(h2, strong, a) {
  color: var(--text);
}

.legal ul {
  display: grid;
  gap: var(--space-sm);
  padding-left: var(--space-lg);
  list-style: disc;
}

.legal li::marker {
  color: var(--gold);
}
