body {
  max-width: 36rem;
  margin: auto;
  padding: 1.25rem;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  color: #1c1917;
  background: #faf7f2;
}
h1,
h2 {
  font-family: Georgia, serif;
  margin-bottom: 0.5rem;
}
p,
small {
  color: #57534e;
}
ul {
  display: grid;
  gap: 0.75rem;
  padding: 0;
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  padding: 1rem;
  background: white;
  border: 1px solid #e7e0d5;
  border-radius: 0.5rem;
}
li div {
  display: grid;
  flex: 1 1 12rem;
}
button {
  min-height: 2.75rem;
  padding: 0 1rem;
  font: inherit;
  color: white;
  background: #1c1917;
  border: 0;
  border-radius: 0.375rem;
  cursor: pointer;
}
