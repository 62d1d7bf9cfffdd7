{% macro icon(name) %}<i class="ti ti-{{ name }}" aria-hidden="true"></i>{% endmacro %}

{% macro brand() %}
<a class="brand" href="{{ build_url() }}">
  <img src="{{ build_url('assets', 'logo.svg') }}" width="40" height="40" alt="">
  <span>{{ t("common.product") }}<small>{{ t("common.backoffice") }}</small></span>
</a>
{% endmacro %}

{% macro language_link(request, class_name) %}
{% set other = "en" if get_language() == "ar" else "ar" %}
<a class="{{ class_name }}" lang="{{ other }}" href="?{{ request.url.include_query_params(lang=other).query }}">
  {{ icon("language") }} {{ t("common.other_language") }}
</a>
{% endmacro %}

{% macro notice(tone, message) %}
<div class="notice notice-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon("circle-check" if tone == "success" else "alert-circle") }}<span>{{ message }}</span>
</div>
{% endmacro %}

{% macro empty_state(icon_name, message) %}
<div class="empty-state"><span class="tile">{{ icon(icon_name) }}</span><p>{{ message }}</p></div>
{% endmacro %}

{# A button that posts to `url`, after a dialog if there is a `confirmation`. #}
{% macro post_button(url, label, icon_name, class_name="", confirmation="", is_icon_only=false) %}
<form method="post" action="{{ url }}" {% if confirmation %}data-confirmation="{{ confirmation }}"{% endif %}>
  <button class="btn {{ class_name }} {{ 'btn-icon' if is_icon_only }}" aria-label="{{ label }}" title="{{ label }}">
    {{ icon(icon_name) }}{{ label if not is_icon_only }}
  </button>
</form>
{% endmacro %}

{% macro delete_button(view, row, is_icon_only=false) %}
{% if view.is_deletable(row) %}
{{ post_button(
  build_row_url(row, "remove"), t(view.identity ~ ".delete"), "trash", "btn-ghost-danger",
  t(view.identity ~ ".delete_confirmation"), is_icon_only
) }}
{% endif %}
{% endmacro %}

{% macro create_link(view, scope, class_name="") %}
{% if view.can_create %}
<a class="btn {{ class_name }}" href="{{ build_url(view.identity, 'create', **scope) }}">
  {{ icon("plus") }}{{ t(view.identity ~ ".create") }}
</a>
{% endif %}
{% endmacro %}

{# Uploads as soon as a file is chosen. #}
{% macro file_button(url, label, accept, max_size) %}
<form method="post" action="{{ url }}" enctype="multipart/form-data" data-submit-on-change>
  <label class="btn file-button">
    {{ icon("upload") }}{{ label }}
    <input class="visually-hidden" type="file" name="file" accept="{{ accept }}" {{ size_limit(max_size) }}>
  </label>
</form>
{% endmacro %}

{% macro size_limit(max_size) -%}
data-max-size="{{ max_size }}" data-size-error="{{ t('errors.file_too_large', limit=max_size // 1024 ** 2) }}"
{%- endmacro %}

{% macro sort_link(request, column) %}
{% set order = request.query_params.get("sort") if request.query_params.get("sortBy") == column %}
<a href="?{{ request.url.remove_query_params('page').include_query_params(sortBy=column, sort='desc' if order == 'asc' else 'asc').query }}">
  {{ t("fields." ~ column) }}
  {{ icon({"asc": "arrow-up", "desc": "arrow-down"}.get(order or "", "arrows-sort")) }}
</a>
{% endmacro %}

{# Headers sort only with a `request`. A column that `scope` fixes is left out. #}
{% macro record_table(view, rows, scope={}, request=none) %}
{% set columns = view.column_list | reject("in", scope | map("replace", "_id", "") | list) | list %}
{% set has_actions = not view.can_view_details and view.can_create %}
<div class="table-responsive" tabindex="0">
  <table class="table table-vcenter card-table">
    <thead>
      <tr>
        {% for column in columns %}
        <th scope="col">
          {{ sort_link(request, column) if request and column in view.column_sortable_list else t("fields." ~ column) }}
        </th>
        {% endfor %}
        {% if has_actions %}<th class="w-1" aria-label="{{ t('common.actions') }}"></th>{% endif %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      <tr>
        {% for column in columns %}<td>{{ format_cell(row, column) }}</td>{% endfor %}
        {% if has_actions %}<td class="py-1">{{ delete_button(view, row, true) }}</td>{% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{# A call block replaces the table. #}
{% macro related_card(related) %}
{% set view = related.view %}
<section class="card">
  <div class="card-header">
    <h2 class="card-title">{{ t(view.identity ~ ".plural") }}</h2>
    <div class="actions">
      {% if related.has_more %}
      <a class="btn btn-ghost-primary" href="{{ build_url(view.identity, 'list', **related.scope) }}">{{ t("common.view_all") }}</a>
      {% endif %}
      {{ create_link(view, related.scope) }}
    </div>
  </div>
  {% if not related.rows %}
  <p class="card-body text-secondary m-0">{{ t(view.identity ~ ".empty") }}</p>
  {% elif caller %}
  {{ caller() }}
  {% else %}
  {{ record_table(view, related.rows, related.scope) }}
  {% endif %}
</section>
{% endmacro %}
