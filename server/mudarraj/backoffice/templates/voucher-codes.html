{% import "macros.html" as ui %}
{{ ui.notice("warning", t("voucher.codes_warning")) }}
<section class="card card-body form-card gap-3">
  <label class="card-title m-0" for="codes">
    {{ t("voucher.codes") }}
    <small class="text-secondary">{{ render_price(form.amount_minor.data, form.currency.data) }}</small>
  </label>
  <textarea class="form-control code-list" id="codes" dir="ltr" rows="{{ min(form.count.data, 12) }}" readonly>{{ secret.value }}</textarea>
  <div class="actions">
    <a class="btn btn-primary" download="vouchers.txt" href="data:text/plain,{{ secret.value | urlencode }}">
      {{ ui.icon("download") }}{{ t("voucher.download") }}
    </a>
    <a class="btn" href="{{ list_url }}">{{ t("common.done") }}</a>
  </div>
</section>
