{% set status = model.video_status %}
<div class="vstack gap-2" {{ "data-pending" if status in ("queued", "running") }}>
  <div class="actions">
    {{ format_cell(model, "video") }}
    {% if model.job %}<bdi class="text-break">{{ model.job.file_name }}</bdi>{% endif %}
    {% if status == "ready" %}<span class="text-secondary">{{ format_cell(model, "duration_sec") }}</span>{% endif %}
  </div>
  {% if status == "failed" %}
  <p class="notice notice-danger">{{ t("errors." ~ model.job.error_code, **model.job.error_parameters) }}</p>
  {% endif %}
  <p class="text-secondary m-0">
    {{ t("lecture.video_" ~ status) }}
    {{ t("lecture.previous_video") if model.media_id and status != "ready" }}
  </p>
</div>
