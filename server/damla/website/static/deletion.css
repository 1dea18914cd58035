.form-error {
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
}

.confirmation {
  display: flex;
  gap: 12px;
  padding-block: 10px;
}

.confirmation input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--danger);
}

.button.destructive {
  background: var(--danger);
}

.text-link {
  padding: 10px;
  color: var(--brand-text);
}
