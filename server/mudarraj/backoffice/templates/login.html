{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ t("login.title") }}{% endblock %}

{% block body %}
<main class="entry">
  <form class="card card-body gap-3" method="post" action="{{ build_url('login') }}">
    {{ ui.brand() }}
    <div>
      <h1>{{ self.title() }}</h1>
      <p class="text-secondary m-0">{{ t("login.code_sent", email=email) if is_code_step else t("login.introduction") }}</p>
    </div>
    {% if error %}{{ ui.notice("danger", error) }}{% endif %}
    {% if is_code_step %}
    <input type="hidden" name="email" value="{{ email }}">
    <label class="form-label m-0">
      {{ t("login.code") }}
      <input class="form-control code-input mt-2" name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required autofocus>
    </label>
    <button class="btn btn-primary">{{ t("login.sign_in") }}</button>
    <button class="btn btn-ghost-primary" form="resend">{{ t("login.resend") }}</button>
    <a class="btn btn-ghost-secondary" href="{{ build_url('login') }}">{{ t("login.change_address") }}</a>
    {% else %}
    <label class="form-label m-0">
      {{ t("fields.email") }}
      <input class="form-control mt-2" type="email" name="email" value="{{ email }}" dir="ltr" autocomplete="email" required autofocus>
    </label>
    <button class="btn btn-primary">{{ t("login.send_code") }}</button>
    {{ ui.language_link(request, "btn btn-ghost-secondary") }}
    {% endif %}
  </form>
  <form id="resend" method="post" action="{{ build_url('login') }}" hidden>
    <input type="hidden" name="email" value="{{ email }}">
  </form>
</main>
{% endblock %}
