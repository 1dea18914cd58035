<form class="form" action="/verify">
  <label>
    <small>{{ t("certificates:verifyCode") }}</small>
    <input name="code" value="{{ unknown_code | default('') }}" dir="ltr" required autocomplete="off" autocapitalize="characters" spellcheck="false">
  </label>
  <input type="hidden" name="lang" value="{{ language }}">
  <button class="button">{{ t("website:verify.submit") }}</button>
</form>
