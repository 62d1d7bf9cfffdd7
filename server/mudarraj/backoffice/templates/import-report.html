{% import "macros.html" as ui %}
{% set problems = report.problems %}
{% if problems.count %}
{{ ui.notice("danger", t("import.refused", count=problems.count)) }}
{% else %}
{{ ui.notice("success", t("import.applied" if report.is_applied else "import.checked")) }}
{% endif %}
{% if report.ignored_columns %}
{{ ui.notice("warning", t("import.ignored_columns", columns=report.ignored_columns | join(", "))) }}
{% endif %}

<div class="card table-responsive" tabindex="0">
  <table class="table card-table">
    {% if problems.count %}
    <thead>
      <tr>{% for name in ["row", "column", "problem"] %}<th scope="col">{{ t("import." ~ name) }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for problem in problems.items %}
      <tr>
        <td>{{ problem.row_number or "—" }}</td>
        <td><bdi>{{ problem.column or "—" }}</bdi></td>
        <td>{{ describe_error(problem.error) }}</td>
      </tr>
      {% endfor %}
    </tbody>
    {% else %}
    <thead>
      <tr>{% for name in ["type", "new", "updated", "unchanged"] %}<th scope="col">{{ t("import." ~ name) }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for kind, plan in report.plans.items() %}
      <tr>
        <td><a href="{{ build_url(kind, 'list') }}">{{ t(kind ~ ".plural") }}</a></td>
        <td>{{ plan.inserts | length }}</td>
        <td>{{ plan.updates | length }}</td>
        <td>{{ plan.unchanged_count }}</td>
      </tr>
      {% endfor %}
    </tbody>
    {% endif %}
  </table>
</div>
{% if problems.count > problems.items | length %}
<p class="text-secondary">{{ t("import.truncated", count=problems.items | length) }}</p>
{% endif %}
