{% extends "details.html" %}
{% import "macros.html" as ui %}

{% block breadcrumb %}<a class="crumbs" href="{{ build_row_url(model.course) }}">{{ model.course.label }}</a>{% endblock %}

{% block aside %}
<section class="card card-body gap-3">
  <h2 class="card-title m-0">{{ t("fields.video") }}</h2>
  <div id="video-status" aria-live="polite" data-url="{{ build_row_url(model, 'video-status') }}">
    {% include "video-status.html" %}
  </div>
  <form class="vstack gap-3" action="{{ build_row_url(model, 'video') }}" data-video-upload data-submit-on-change
    data-offset-url="{{ build_row_url(model, 'video-offset') }}" data-failure="{{ t('lecture.upload_interrupted') }}">
    <progress hidden aria-label="{{ t('common.uploading') }}"></progress>
    <p class="notice notice-danger" role="alert" hidden></p>
    <label class="btn btn-primary file-button align-self-start">
      {{ ui.icon("upload") }}{{ t("lecture.upload_video") }}
      <input class="visually-hidden" type="file" name="file" accept="video/*,.mkv,.mxf,.ts,.mts,.flv,.wmv"
        {{ ui.size_limit(upload_limits["/lecture/video/{pk}"]) }}>
    </label>
    <small class="text-secondary">{{ t("lecture.upload_hint") }}</small>
  </form>
</section>
{% endblock %}

{% block related %}
<section class="card">
  <div class="card-header">
    <h2 class="card-title">{{ t("lecture.captions") }}</h2>
    <span class="text-secondary">{{ t("lecture.captions_hint") }}</span>
  </div>
  {% for language in ["ar", "en"] %}
  {% set has_captions = language in caption_languages %}
  <div class="task" role="group" aria-label="{{ t('fields.captions_' ~ language) }}">
    <span>{{ t("languages." ~ language) }}</span>
    <span class="pill pill-{{ 'success' if has_captions else 'muted' }} me-auto">
      {{ t("statuses.uploaded" if has_captions else "statuses.no_captions") }}
    </span>
    {% if has_captions %}
    {{ ui.post_button(
      build_row_url(model, "remove-captions", language=language), t("common.remove"), "trash",
      "btn-ghost-danger", t("lecture.remove_captions_confirmation")
    ) }}
    {% endif %}
    {{ ui.file_button(
      build_row_url(model, "captions", language=language), t("lecture.upload_captions"), ".vtt,.srt",
      upload_limits["/lecture/captions/{pk}"]
    ) }}
  </div>
  {% endfor %}
</section>
{% endblock %}
