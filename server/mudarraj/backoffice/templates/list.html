{% extends "layout.html" %}
{% import "macros.html" as ui %}
{% set identity = model_view.identity %}
{% set query = request.query_params %}

{% block title %}{{ t(identity ~ ".plural") }}{% endblock %}

{% block breadcrumb %}
{% for name in model_view.scopes if name in query %}
<p class="crumbs">{{ get_option_text(request, name, query[name]) or "" }}</p>
{% endfor %}
{% endblock %}

{% block actions %}{{ ui.create_link(model_view, {}, "btn-primary") }}{% endblock %}

{% block content %}
<section class="card">
  {% if model_view.column_searchable_list %}
  <div class="toolbar">
    <div class="tabs">
      {% for name in [""] + model_view.filters | list if model_view.filters %}
      <a href="?{{ request.url.remove_query_params('page').include_query_params(filter=name).query }}"
        {% if query.get("filter", "") == name %}aria-current="true"{% endif %}>{{ t("filters." ~ (name or "all")) }}</a>
      {% endfor %}
    </div>
    <form role="search" class="input-group">
      {% for name, value in query.items() if name not in ("search", "page") %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
      {% endfor %}
      <input class="form-control" type="search" name="search" value="{{ query.get('search', '') }}"
        placeholder="{{ t(identity ~ '.search') }}" aria-label="{{ t('common.search') }}">
      <button class="btn btn-icon" aria-label="{{ t('common.search') }}">{{ ui.icon("search") }}</button>
    </form>
  </div>
  {% endif %}

  {% if pagination.rows %}
  {{ ui.record_table(model_view, pagination.rows, request=request) }}
  <div class="card-footer d-flex flex-wrap gap-2 align-items-center justify-content-between">
    {% set offset = (pagination.page - 1) * pagination.page_size %}
    <span class="text-secondary">
      {{ t("common.range", first=offset + 1, last=offset + pagination.rows | length, total="{:,}".format(pagination.count)) }}
    </span>
    {% if pagination.page_controls | length > 1 %}
    <nav class="pagination m-0" aria-label="{{ t('common.pages') }}">
      {% for control in pagination.page_controls %}
      <a class="page-link {{ 'active' if control.number == pagination.page }}"
        href="?{{ request.url.include_query_params(page=control.number).query }}">{{ control.number }}</a>
      {% endfor %}
    </nav>
    {% endif %}
  </div>
  {% elif query.get("search") or query.get("filter") %}
  {{ ui.empty_state("search", t("common.no_matches")) }}
  {% else %}
  {{ ui.empty_state(model_view.icon, t(identity ~ ".empty")) }}
  {% endif %}
</section>
{% if has_message(identity ~ ".note") %}<p class="text-secondary">{{ t(identity ~ ".note") }}</p>{% endif %}
{% endblock %}
