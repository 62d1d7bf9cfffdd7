{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block body %}
{% set section = request.url.path.split("/")[2] %}
<div class="shell">
  <aside class="sidebar">
    {{ ui.brand() }}
    <button class="btn btn-icon menu-toggle" aria-label="{{ t('common.menu') }}" aria-expanded="false" data-menu-toggle>
      {{ ui.icon("menu-2") }}
    </button>
    <nav aria-label="{{ t('common.menu') }}">
      <a class="menu-item" href="{{ build_url() }}" {% if not section %}aria-current="page"{% endif %}>
        {{ ui.icon("layout-dashboard") }} {{ t("overview.title") }}
      </a>
      {% for view in admin.views %}
      {% if loop.changed(view.category) %}<p class="menu-heading">{{ t("categories." ~ view.category) }}</p>{% endif %}
      <a class="menu-item" href="{{ build_url(view.identity, 'list') if view.is_model else build_url(view.identity) }}"
        {% if section == view.identity %}aria-current="page"{% endif %}>
        {{ ui.icon(view.icon) }} {{ t(view.identity ~ ".plural") }}
      </a>
      {% endfor %}
    </nav>
  </aside>

  <main class="content">
    <div class="account-bar">
      <bdi class="text-secondary text-truncate">{{ request.state.administrator.email }}</bdi>
      {{ ui.language_link(request, "btn btn-ghost-secondary") }}
      {{ ui.post_button(build_url("logout"), t("login.sign_out"), "logout", "btn-ghost-secondary") }}
    </div>
    <header class="page-heading">
      <div>
        {% block breadcrumb %}{% endblock %}
        <h1><bdi>{{ self.title() }}</bdi> {% block status %}{% endblock %}</h1>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {% for flash in get_flashed_messages(request) %}{{ ui.notice(flash.category, flash.message) }}{% endfor %}
    {% block content %}{% endblock %}
  </main>
</div>

<dialog id="confirmation" aria-labelledby="confirmation-text">
  <form method="dialog">
    <p id="confirmation-text"></p>
    <div class="actions justify-content-end">
      <button class="btn" value="" autofocus>{{ t("common.cancel") }}</button>
      <button class="btn btn-danger" value="confirm"></button>
    </div>
  </form>
</dialog>
{% endblock %}
