main {
  width: min(100%, 760px);
}

.article-summary {
  color: var(--text);
  font-size: 1.125rem;
}

.article-section {
  display: grid;
  gap: 10px;
  margin-top: 8px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
  line-height: 1.65;
}
