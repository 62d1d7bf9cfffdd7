{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ t("error-page." ~ (status_code if status_code in (403, 404, 413) else "other")) }}{% endblock %}

{% block body %}
<main class="entry">
  <div class="card card-body gap-3">
    {{ ui.brand() }}
    <h1>{{ self.title() }}</h1>
    <a class="btn btn-primary" href="{{ build_url() }}">{{ t("error-page.leave") }}</a>
  </div>
</main>
{% endblock %}
