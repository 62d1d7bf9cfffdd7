{% extends "layout.html" %}
{% import "macros.html" as ui %}

{% macro list_url(item) %}{{ build_url(item.view.identity, "list", filter=item.filter_name) }}{% endmacro %}

{% block title %}{{ t("overview.title") }}{% endblock %}

{% block actions %}
<a class="btn" href="{{ build_url('voucher', 'create') }}">{{ ui.icon("ticket") }}{{ t("voucher.create") }}</a>
<a class="btn btn-primary" href="{{ build_url('import') }}">{{ ui.icon("file-import") }}{{ t("import.title") }}</a>
{% endblock %}

{% block content %}
<div class="totals">
  {% for item in overview.totals %}
  <a class="card total" href="{{ list_url(item) }}">
    <span class="tile tile-{{ item.view.identity }}">{{ ui.icon(item.view.icon) }}</span>
    <span><strong>{{ "{:,}".format(item.count) }}</strong>{{ t("overview.total_" ~ item.view.identity) }}</span>
  </a>
  {% endfor %}
</div>

<div class="columns">
  <section class="card">
    <div class="card-header"><h2 class="card-title">{{ t("overview.tasks") }}</h2></div>
    {% for item in overview.tasks %}
    <a class="task" href="{{ list_url(item) }}">
      {{ ui.icon(item.view.icon) }}
      <span class="flex-fill">{{ t("overview.task_" ~ item.filter_name) }}</span>
      <span class="pill pill-{{ 'danger' if item.filter_name == 'failed' else 'accent' }}">{{ "{:,}".format(item.count) }}</span>
    </a>
    {% else %}
    {{ ui.empty_state("circle-check", t("overview.no_tasks")) if overview.totals[0].count else ui.empty_state("file-import", t("overview.first_steps")) }}
    {% endfor %}
  </section>

  <section class="card">
    <div class="card-header"><h2 class="card-title">{{ t("overview.therapy") }}</h2></div>
    <div class="card-body">
      {% for total in overview.therapy_totals %}
      <dl class="facts mb-3">
        <dt>{{ t("overview.paid") }}</dt>
        <dd>{{ render_price(total.paid_minor, total.currency) }}</dd>
        {% if total.refunded_minor %}
        <dt>{{ t("statuses.refunded") }}</dt>
        <dd>{{ render_price(total.refunded_minor, total.currency) }}</dd>
        {% endif %}
      </dl>
      {% else %}
      <p>{{ t("overview.no_therapy_payments") }}</p>
      {% endfor %}
      <p class="text-secondary m-0">{{ t("overview.therapy_privacy") }}</p>
    </div>
  </section>
</div>

{{ ui.related_card(activity) }}
{% endblock %}
