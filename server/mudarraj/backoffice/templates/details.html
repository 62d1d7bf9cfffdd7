{% extends "layout.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ model.label }}{% endblock %}

{% block breadcrumb %}
<a class="crumbs" href="{{ build_url(model_view.identity, 'list') }}">{{ t(model_view.identity ~ ".plural") }}</a>
{% endblock %}

{% block actions %}
{{ ui.delete_button(model_view, model) }}
{% if model_view.can_edit %}
<a class="btn" href="{{ build_row_url(model, 'edit') }}">{{ ui.icon("pencil") }}{{ t("common.edit") }}</a>
{% endif %}
{% endblock %}

{% block content %}
<div class="columns">
  <section class="card card-body">
    <dl class="facts">
      {% for column in model_view.column_details_list %}
      <dt>{{ t("fields." ~ column) }}</dt>
      <dd><bdi>{{ format_cell(model, column) }}</bdi></dd>
      {% endfor %}
    </dl>
  </section>
  {% block aside %}{% endblock %}
</div>
{% block related %}
{% for related in related_lists %}{{ ui.related_card(related) }}{% endfor %}
{% endblock %}
{% endblock %}
