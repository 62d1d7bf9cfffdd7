{% set is_locked = is_editing and field.is_fixed %}
<div>
  <label class="form-label {{ 'required' if field.flags.required and not is_locked }}" for="{{ field.id }}">
    {{- t("fields." ~ field.name.removesuffix("_id")) -}}
  </label>
  {% if field.type == "LookupField" %}
  {% set row_id = field.data or request.query_params.get(field.name) %}
  {% set option_text = get_option_text(request, field.name, row_id) %}
  {% if is_locked %}<input type="hidden" name="{{ field.name }}" value="{{ row_id }}">{% endif %}
  <select class="form-select" id="{{ field.id }}" name="{{ field.name }}" {{ "disabled" if is_locked }}
    data-lookup-url="{{ build_url('lookup', field.name) }}" data-placeholder="{{ t('common.choose') }}"
    data-searching="{{ t('common.searching') }}" data-no-results="{{ t('common.no_matches') }}"
    data-failure="{{ t('errors.lookup_failed') }}">
    {% if option_text %}<option value="{{ row_id }}" selected>{{ option_text }}</option>{% endif %}
  </select>
  {% else %}
  {{ field(
    class=("form-select" if field.iter_choices else "form-control") ~ (" is-invalid" if field.errors else ""),
    readonly=is_locked is true, aria_describedby=field.id ~ "-help"
  ) }}
  {% endif %}
  <div id="{{ field.id }}-help">
    {% for message in field.errors %}<p class="field-error" role="alert">{{ message }}</p>{% endfor %}
    {% if has_message("hints." ~ field.name) and not is_locked %}<p class="form-hint">{{ t("hints." ~ field.name) }}</p>{% endif %}
  </div>
</div>
