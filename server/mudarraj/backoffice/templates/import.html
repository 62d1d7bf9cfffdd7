{% extends "layout.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ t("import.title") }}{% endblock %}

{% block actions %}
<a class="btn" href="{{ build_url('import', 'catalogue.xlsx') }}">{{ ui.icon("table-export") }}{{ t("import.export") }}</a>
<a class="btn" href="{{ build_url('import', 'template.xlsx') }}">{{ ui.icon("download") }}{{ t("import.template") }}</a>
{% endblock %}

{% block content %}
<div class="columns">
  <form class="card card-body gap-3" action="{{ build_url('import') }}" method="post" enctype="multipart/form-data"
    data-import data-failure="{{ t('errors.upload_failed') }}">
    <label class="form-label m-0">
      {{ t("import.file") }}
      <input class="form-control mt-2" type="file" name="file" accept=".xlsx,.csv" required {{ ui.size_limit(upload_limits["/import"]) }}>
    </label>
    <label class="form-label m-0">
      {{ t("import.separator") }}
      <select class="form-select mt-2" name="separator">
        {% for name in ["unspecified", "point", "comma"] %}
        <option value="{{ name }}">{{ t("import.separator_" ~ name) }}</option>
        {% endfor %}
      </select>
    </label>
    <div class="actions">
      <button class="btn" name="mode" value="check">{{ ui.icon("list-check") }}{{ t("import.check") }}</button>
      <button class="btn btn-primary" name="mode" value="import">{{ t("import.submit") }}</button>
    </div>
    <progress hidden aria-label="{{ t('common.uploading') }}"></progress>
    <p class="notice notice-danger" role="alert" hidden></p>
  </form>
  <section class="card card-body">
    <h2 class="card-title">{{ t("import.guide") }}</h2>
    <ul class="vstack gap-2 ps-3 m-0 text-secondary">
      {% for name in ["rows", "codes", "empty", "atomic"] %}<li>{{ t("import.guide_" ~ name) }}</li>{% endfor %}
    </ul>
  </section>
</div>
<div id="import-report" class="vstack gap-3" aria-live="polite"></div>
{% endblock %}
