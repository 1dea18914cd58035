.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 12px 32px -12px var(--shadow);
}

.card-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: clamp(20px, 5vw, 32px);
}

.card-body.centered {
  align-items: center;
  padding-top: 32px;
  text-align: center;
  text-wrap: balance;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 2;
  object-fit: cover;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  vertical-align: -0.25em;
}

.emblem,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
}

.emblem {
  width: 76px;
  height: 76px;
  border-radius: 50%;
  font-size: 30px;
}

.icon-tile {
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 16px;
}

.info-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.organisation-name {
  color: var(--brand-text);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.tag {
  padding: 5px 10px;
  border-radius: 16px;
  font-size: 0.75rem;
}

.no-wrap {
  white-space: nowrap;
}

.user-text {
  white-space: pre-line;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 12px 20px;
  border: 0;
  border-radius: 16px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  padding-inline: 12px;
  background: var(--brand-tint);
  color: var(--brand-text);
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.86);
}

.store-links {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 12px;
}

.form {
  display: grid;
  gap: 12px;
  width: 100%;
  text-align: start;
}

.form input {
  width: 100%;
  min-height: 52px;
  margin-top: 6px;
  padding-inline: 16px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}

@container (width < 19rem) {
  .button .icon {
    display: none;
  }
}

/* With enlarged text on a phone, long words need the width of the icons. */
@container (width < 14rem) {
  .icon-tile,
  li .icon {
    display: none;
  }
}
