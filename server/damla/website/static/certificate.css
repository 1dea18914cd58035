.verification-status {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 14px 20px;
  font-weight: 600;
}

.certificate-holder {
  font-size: clamp(1.75rem, 7vw, 2.25rem);
}

.certificate-title {
  display: block;
  margin-block: 2px;
  font-size: 1.25rem;
  line-height: 1.4;
  text-wrap: balance;
}

.certificate-details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  width: 100%;
  margin-top: 8px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  text-align: start;
}

.certificate-details dl {
  flex: 1 1 7.5rem;
}

.certificate-details dt {
  color: var(--text-caption);
  font-size: 0.75rem;
}

.certificate-details dd {
  color: var(--text);
  font-weight: 600;
}

.certificate-details dd + dt {
  margin-top: 12px;
}

.certificate-details img {
  border-radius: 8px;
}

.verify-code {
  letter-spacing: 0.05em;
  white-space: nowrap;
}

.certificate-note {
  padding: 8px 16px 0;
  color: var(--text-caption);
  text-align: center;
  text-wrap: balance;
}
