{% extends "details.html" %}
{% import "macros.html" as ui %}

{% block status %}{{ format_cell(model, "published") }}{% endblock %}

{% block actions %}
{{ super() }}
{% if model.published %}
{{ ui.post_button(build_row_url(model, "unpublish"), t("course.unpublish"), "eye-off", "", t("course.unpublish_confirmation")) }}
{% else %}
{{ ui.post_button(
  build_row_url(model, "publish"), t("course.publish"), "world", "btn-primary",
  t("course.publish_confirmation") if not model.video_count
) }}
{% endif %}
{% endblock %}

{% block aside %}
<section class="card card-body gap-3">
  <h2 class="card-title m-0">{{ t("fields.cover") }}</h2>
  {% if model.cover_id %}
  <img class="cover" src="/covers/{{ model.cover_id }}" alt="{{ t('fields.cover') }}">
  {% else %}
  <p class="cover cover-missing">{{ ui.icon("photo") }}{{ t("course.no_cover") }}</p>
  {% endif %}
  <div class="actions">
    {{ ui.file_button(build_row_url(model, "cover"), t("course.upload_cover"), "image/jpeg,image/png,image/webp", upload_limits["/course/cover/{pk}"]) }}
    {% if model.cover_id %}
    {{ ui.post_button(build_row_url(model, "remove-cover"), t("common.remove"), "trash", "btn-ghost-danger", t("course.remove_cover_confirmation")) }}
    {% endif %}
  </div>
</section>
{% endblock %}

{% block related %}
{% set lectures = related_lists[0] %}
{% call ui.related_card(lectures) %}
{% set columns = ["title", "code", "duration_sec", "video"] %}
<div class="table-responsive" tabindex="0">
  <table class="table table-vcenter card-table">
    <thead>
      <tr>
        <th class="w-1" scope="col">#</th>
        {% for column in columns %}<th scope="col">{{ t("fields." ~ column) }}</th>{% endfor %}
        <th class="w-1" scope="col">{{ t("fields.order") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for lecture in lectures.rows %}
      <tr id="lecture-{{ lecture.id }}">
        <td class="text-secondary">{{ loop.index }}</td>
        {% for column in columns %}<td>{{ format_cell(lecture, column) }}</td>{% endfor %}
        <td class="py-1">
          <div class="d-flex">
            {% for direction, is_hidden in [("up", loop.first), ("down", loop.last)] %}
            {{ ui.post_button(
              build_row_url(lecture, "move", direction=direction), t("lecture.move_" ~ direction),
              "arrow-" ~ direction, "invisible" if is_hidden else "btn-ghost-secondary", is_icon_only=true
            ) }}
            {% endfor %}
          </div>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endcall %}
{% for related in related_lists[1:] %}{{ ui.related_card(related) }}{% endfor %}
{% endblock %}
