{% extends "details.html" %}
{% import "macros.html" as ui %}

{% block status %}{{ format_cell(model, "verified") }}{% endblock %}

{% block actions %}
{{ super() }}
{% if model.verified %}
{{ ui.post_button(build_row_url(model, "withdraw"), t("therapist.withdraw"), "ban", "btn-outline-danger", t("therapist.withdraw_confirmation")) }}
{% else %}
{{ ui.post_button(build_row_url(model, "verify"), t("therapist.verify"), "rosette-discount-check", "btn-primary", t("therapist.verify_confirmation")) }}
{% endif %}
{% endblock %}
