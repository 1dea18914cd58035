// The token stays in the URL fragment, and only a click hands it to the app. This page sends no
// request, so a mail scanner that runs it cannot consume the token.
function updateSignInPage() {
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  const fragment = token ? new URLSearchParams({ token }).toString() : '';

  document.getElementById('token-present').hidden = !token;
  document.getElementById('token-missing').hidden = Boolean(token);
  for (const link of document.querySelectorAll('#token-present a, a[hreflang]')) {
    link.hash = fragment;
  }
}

updateSignInPage();
addEventListener('hashchange', updateSignInPage);
