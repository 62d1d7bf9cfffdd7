{% set language = get_language() %}
{% set vendor = build_url("statics", "vendor") %}
<!DOCTYPE html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} | {{ t("common.product") }}</title>
  <link rel="icon" href="{{ build_url('assets', 'logo.svg') }}">
  <link rel="stylesheet" href="{{ vendor }}/tabler/tabler{{ '.rtl' if language == 'ar' }}.min.css">
  <link rel="stylesheet" href="{{ vendor }}/tabler-icons/css/tabler-icons.min.css">
  <link rel="stylesheet" href="{{ vendor }}/select2/select2.min.css">
  <link rel="stylesheet" href="{{ build_url('assets', 'backoffice.css') }}">
  <script defer src="{{ vendor }}/jquery/jquery.min.js"></script>
  <script defer src="{{ vendor }}/select2/select2.full.min.js"></script>
  <script type="module" src="{{ build_url('assets', 'page.js') }}"></script>
  <script type="module" src="{{ build_url('assets', 'uploads.js') }}"></script>
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
