.blood-request {
  --brand: #c81e3a;
}

.blood-type {
  display: grid;
  flex: none;
  width: 76px;
  height: 76px;
  margin-inline-end: 4px;
  place-items: center;
  border-radius: 22px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 26px;
  font-weight: 600;
}

.tag.donor-type {
  padding: 8px 16px;
  border-radius: 24px;
  font-size: 1rem;
  font-weight: 600;
}
