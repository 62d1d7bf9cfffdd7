@font-face {
  font-family: "IBM Plex Sans Arabic";
  src: url("fonts/IBMPlexSansArabic_400Regular.ttf");
  font-weight: 400;
}
@font-face {
  font-family: "IBM Plex Sans Arabic";
  src: url("fonts/IBMPlexSansArabic_600SemiBold.ttf");
  font-weight: 500 700;
}

/* The app's light theme, in Tabler's variables. */
:root {
  --accent: #2563eb;
  --browse: #8b3fd9;
  --success: #15803d;
  --therapy: #0f766e;
  --warning: #b45309;
  --danger: #c81e1e;
  --muted: #666;
  --fill: #f5f5f6;
  --surface: #fff;
  --tblr-primary: var(--accent);
  --tblr-primary-rgb: 37, 99, 235;
  --tblr-danger: var(--danger);
  --tblr-secondary: var(--muted);
  --tblr-secondary-rgb: 102, 102, 102;
  --tblr-body-color: #171717;
  --tblr-body-bg: var(--fill);
  --tblr-border-color: #e9e9eb;
  --tblr-body-font-family: "IBM Plex Sans Arabic", sans-serif;
  --tblr-border-radius: 10px;
  margin: 0 !important;
}
body {
  font-size: 15px;
  letter-spacing: 0;
}
h1 {
  margin: 0;
  font-size: 26px;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
time {
  white-space: nowrap;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}
.btn {
  min-height: 40px;
  gap: 8px;
  font-family: inherit;
}
.btn-icon {
  width: 40px;
}
.btn .ti {
  font-size: 18px;
}
[dir="rtl"] .ti-logout {
  transform: scaleX(-1);
}
[aria-busy] .btn {
  opacity: 0.6;
  pointer-events: none;
}
.file-button {
  position: relative;
}
.file-button:focus-within {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

/* Frame */
.shell {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  height: 100vh;
  overflow-y: auto;
  padding: 20px 14px;
  background: var(--surface);
  border-inline-end: 1px solid var(--tblr-border-color);
}
.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-size: 19px;
  font-weight: 600;
  line-height: 1.3;
  text-decoration: none;
}
.brand small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.sidebar .brand {
  padding-inline: 8px;
}
.sidebar nav {
  margin-top: 18px;
}
.menu-toggle {
  display: none;
}
.menu-heading {
  margin: 14px 12px 2px;
  color: var(--muted);
  font-size: 12.5px;
}
.menu-item {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 7px 12px;
  border-radius: 10px;
  color: inherit;
}
.menu-item .ti {
  font-size: 19px;
}
.menu-item:hover,
a.task:hover {
  background: var(--fill);
  color: inherit;
  text-decoration: none;
}
.menu-item[aria-current] {
  background: color-mix(in srgb, var(--accent) 8%, white);
  color: var(--accent);
  font-weight: 600;
}
.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: 12px 32px 48px;
}
.account-bar {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 4px;
  margin-bottom: -8px;
}
.account-bar bdi {
  margin-inline: 8px;
}
.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.crumbs {
  margin: 0;
  font-size: 14px;
}
.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.entry {
  display: grid;
  min-height: 100vh;
  place-items: center;
  padding: 16px;
  background: linear-gradient(135deg, #4f8df5, #4453d6);
}
.entry .card {
  width: min(100%, 420px);
  padding: 32px;
}

/* Cards and tables */
.card {
  --tblr-card-border-radius: 16px;
  --tblr-card-inner-border-radius: 16px;
  --tblr-card-border-color: var(--tblr-border-color);
  flex: none;
  box-shadow: none;
}
.columns > .card {
  flex: 2 1 300px;
  min-width: 0;
}
.columns > .card:first-child {
  flex: 3 1 380px;
}
.card-header {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  min-height: 60px;
  padding-block: 10px;
}
.card-title {
  font-size: 17px;
  font-weight: 600;
}
.card-footer {
  background: none;
}
.table {
  font-size: 14.5px;
}
.table thead th {
  background: none;
  font-size: 13px;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}
.table tbody tr:last-child td {
  border-bottom: 0;
}
.table th a {
  color: inherit;
}
.table td small {
  display: block;
  width: fit-content;
  color: var(--muted);
  font-size: 13px;
}
.table tr:target {
  background: var(--fill);
  scroll-margin-top: 40vh;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 16px;
  padding-inline: 20px;
  border-bottom: 1px solid var(--tblr-border-color);
}
.toolbar form {
  width: min(100%, 320px);
  margin-block: 10px;
}
.tabs {
  display: flex;
  align-self: stretch;
  gap: 24px;
  overflow-x: auto;
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 44px;
  border-bottom: 2px solid transparent;
  color: var(--muted);
  white-space: nowrap;
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--accent);
  color: var(--accent);
  font-weight: 600;
}
.facts {
  display: grid;
  grid-template-columns: minmax(100px, 190px) minmax(0, 1fr);
  gap: 12px 16px;
  margin: 0;
}
.facts dt {
  color: var(--muted);
  font-weight: 400;
}
.facts dd {
  margin: 0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.facts dd > bdi {
  display: inline-block;
}
.facts small {
  display: block;
  color: var(--muted);
}
.totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}
.total {
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: 18px;
  color: var(--muted);
}
.total:hover {
  border-color: var(--accent);
  text-decoration: none;
}
.total strong {
  display: block;
  color: var(--tblr-body-color);
  font-size: 24px;
  line-height: 1.2;
}
.task {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 20px;
  color: inherit;
}
.task + .task {
  border-top: 1px solid var(--tblr-border-color);
}
.task > .ti {
  color: var(--muted);
  font-size: 19px;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px 24px 24px;
  color: var(--muted);
  text-align: center;
}
.cover {
  width: 100%;
  margin: 0;
  aspect-ratio: 16 / 9;
  border-radius: 12px;
  object-fit: cover;
}
.cover-missing {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 16px;
  background: var(--fill);
  color: var(--muted);
  text-align: center;
}
.cover-missing .ti {
  font-size: 32px;
}

/* Tinted elements */
.tile,
.pill,
.notice {
  background: color-mix(in srgb, var(--tone, var(--accent)) 7%, white);
  color: var(--tone, var(--accent));
}
.tile {
  display: grid;
  flex: none;
  width: 48px;
  height: 48px;
  place-items: center;
  border-radius: 14px;
  font-size: 24px;
}
.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 99px;
  font-size: 13px;
  font-weight: 600;
  line-height: 1.6;
  white-space: nowrap;
  vertical-align: middle;
}
h1 .pill {
  border: 1px solid color-mix(in srgb, var(--tone) 30%, white);
}
.notice {
  display: flex;
  gap: 10px;
  margin: 0;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 25%, white);
  border-radius: 12px;
  overflow-wrap: anywhere;
}
.notice .ti {
  font-size: 20px;
  line-height: 22px;
}
.pill-success,
.notice-success,
.tile-user {
  --tone: var(--success);
}
.pill-warning,
.notice-warning {
  --tone: var(--warning);
}
.pill-danger,
.notice-danger {
  --tone: var(--danger);
}
.pill-muted {
  --tone: var(--muted);
}
.tile-lecture {
  --tone: var(--browse);
}
.tile-therapist {
  --tone: var(--therapy);
}

/* Forms */
.form-card {
  max-width: 860px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 18px 24px;
}
.form-control,
.form-select {
  font-family: inherit;
}
.form-control::placeholder {
  color: var(--muted);
}
.form-control[readonly] {
  background: var(--fill);
}
/* The icon follows the page's direction, so it would cover text that runs the other way. */
.form-control.is-invalid {
  padding-inline: 1rem;
  background-image: none;
}
.field-error,
.form-hint {
  margin: 6px 0 0;
  font-size: 13px;
}
.field-error {
  color: var(--danger);
}
.code-input {
  font-size: 24px;
  letter-spacing: 0.4em;
  text-align: center;
}
.code-list {
  font-family: var(--tblr-font-monospace);
  font-size: 17px;
  line-height: 1.7;
}
.select2-container--default .select2-selection--single {
  display: grid;
  height: 40px;
  align-items: center;
  border-color: var(--tblr-border-color);
  border-radius: 10px;
  box-shadow: var(--tblr-shadow-input);
  font-size: 14px;
}
.select2-container--default
  .select2-selection--single
  .select2-selection__rendered {
  padding-inline: 16px 32px !important;
  color: inherit;
}
.select2-container--default
  .select2-selection--single
  .select2-selection__placeholder {
  color: var(--muted);
}
.select2-container--default
  .select2-selection--single
  .select2-selection__arrow {
  width: 32px;
  height: 38px;
}
.select2-container--focus .select2-selection--single {
  border-color: var(--accent);
}
.select2-container--default .select2-results__option--highlighted {
  background: var(--accent) !important;
}
.select2-search__field {
  border-radius: 6px;
  outline-color: var(--accent);
}
.select2-dropdown {
  overflow: hidden;
  border-color: var(--tblr-border-color);
  border-radius: 10px;
  box-shadow: var(--tblr-shadow-dropdown);
}
dialog {
  width: min(100%, 440px);
  padding: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
}
dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

@media (width < 900px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar {
    position: static;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    height: auto;
    padding: 12px 16px;
  }
  .menu-toggle {
    display: flex;
  }
  .sidebar nav {
    width: 100%;
  }
  .menu-toggle[aria-expanded="false"] + nav {
    display: none;
  }
  .menu-item {
    min-height: 44px;
  }
  .content {
    padding-inline: 16px;
  }
  .facts {
    grid-template-columns: 110px minmax(0, 1fr);
  }
}
