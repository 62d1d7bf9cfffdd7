{% extends "layout.html" %}
{% import "macros.html" as ui %}
{% set identity = model_view.identity %}
{% set is_editing = "pk" in request.path_params %}
{% set list_url = build_url(identity, "list") %}

{% block title %}{{ obj.label if is_editing else t(identity ~ ".create") }}{% endblock %}

{% block breadcrumb %}<a class="crumbs" href="{{ list_url }}">{{ t(identity ~ ".plural") }}</a>{% endblock %}

{% block content %}
{% set secret = Secret.get(request) %}
{% if secret %}
{% include "voucher-codes.html" %}
{% else %}
{% set message = t("errors.form_invalid") if form.errors.keys() | select | list else error %}
{% if message %}{{ ui.notice("danger", message) }}{% endif %}
<form class="card form-card" method="post" data-guard-changes {{ "data-unsaved" if message }}>
  <div class="card-body fields">
    {% for field in form %}{% include "form-field.html" %}{% endfor %}
  </div>
  <div class="card-footer actions">
    <button class="btn btn-primary">{{ t("voucher.create" if identity == "voucher" else "common.save") }}</button>
    <a class="btn btn-ghost-secondary" href="{{ build_row_url(obj) if is_editing else list_url }}">{{ t("common.cancel") }}</a>
  </div>
</form>
{% endif %}
{% endblock %}
