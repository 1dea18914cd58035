.home-header,
main {
  width: min(100%, 1120px);
  margin: 0 auto;
  padding: 20px;
}

main {
  gap: clamp(56px, 8vw, 104px);
  padding-block: clamp(8px, 4vw, 48px) clamp(40px, 6vw, 80px);
}

main h2 {
  font-size: clamp(1.5rem, 3.4vw, 2.25rem);
  line-height: 1.3;
  text-wrap: balance;
}

h3 {
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 600;
}

.home-header,
.home-header nav,
.home-logo,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.home-header {
  justify-content: space-between;
}

.home-header nav {
  column-gap: 24px;
}

.home-header a {
  padding-block: 12px;
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
}

.home-header a:hover {
  color: var(--brand-text);
}

.home-logo {
  color: var(--text);
  font: 600 1.5rem Poppins, sans-serif;
}

.stack {
  display: grid;
  gap: 20px;
  padding: 0;
}

.split,
.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 350px), 1fr));
  gap: 24px;
}

.split {
  align-items: center;
  gap: 32px 48px;
  scroll-margin-top: 32px;
}

.split > img {
  width: 100%;
  height: auto;
  border-radius: 32px;
}

.hero h1 {
  font-size: clamp(2rem, 4.4vw, 3.25rem);
  line-height: 1.25;
}

.hero h1 span {
  display: block;
  color: var(--brand-text);
}

.lead {
  font-size: clamp(1.0625rem, 2vw, 1.25rem);
}

.actions .button {
  width: auto;
  padding-inline: 28px;
}

.features .card-body {
  gap: 8px;
}

.features .cover {
  aspect-ratio: 390 / 170;
  object-position: bottom;
}

.band {
  padding: clamp(24px, 5vw, 56px);
  border-radius: 32px;
  background: var(--header);
  color: var(--on-brand);
}

.band h2 {
  color: inherit;
}

.band li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 18px;
  border: 1px solid #ffffff47;
  border-radius: 16px;
}

.band ul {
  gap: 12px;
}

.band .button {
  outline-color: var(--on-brand);
  background: var(--on-brand);
  color: var(--brand);
}

.commitments {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 260px), 1fr));
  gap: 24px;
}

.commitments .info-row {
  align-items: start;
}

.site-footer {
  border-top: 1px solid var(--border);
}

@media (width >= 900px) {
  .hero {
    grid-template-columns: 3fr 2fr;
  }
}

@media (width < 600px) {
  .home-header nav {
    display: none;
  }

  .actions .button {
    width: 100%;
  }
}
