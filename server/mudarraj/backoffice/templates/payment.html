{% extends "details.html" %}
{% import "macros.html" as ui %}

{% block status %}{{ format_cell(model, "status") }}{% endblock %}

{% block actions %}
{% if model.refund_status == "none" %}
{{ ui.post_button(build_row_url(model, "refund"), t("payment.refund"), "receipt-refund", "btn-outline-danger", t("payment.refund_confirmation")) }}
{% endif %}
{% endblock %}
