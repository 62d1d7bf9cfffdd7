const { lang, dir } = document.documentElement;
const dialog = document.querySelector("#confirmation");

function formatTimes() {
  const formatter = new Intl.DateTimeFormat(lang === "ar" ? "ar" : "en-GB", {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    numberingSystem: "latn",
  });
  for (const time of document.querySelectorAll("time")) {
    time.textContent = formatter.format(new Date(time.dateTime));
  }
}

function enableLookup(select) {
  const { lookupUrl, searching, noResults, failure } = select.dataset;
  window.jQuery(select).select2({
    ajax: { url: lookupUrl, dataType: "json", delay: 200 },
    dir,
    width: "100%",
    language: {
      searching: () => searching,
      noResults: () => noResults,
      errorLoading: () => failure,
    },
  });
}

function askConfirmation(form) {
  const button = form.querySelector("button");
  const confirmButton = dialog.querySelector("[value=confirm]");
  dialog.querySelector("p").textContent = form.dataset.confirmation;
  confirmButton.textContent = button.ariaLabel;
  confirmButton.className = `btn ${button.matches(".btn-primary") ? "btn-primary" : "btn-danger"}`;
  dialog.returnValue = "";
  dialog.onclose = () => {
    if (dialog.returnValue !== "confirm") return;
    form.ariaBusy = "true";
    form.submit();
  };
  dialog.showModal();
}

function handleSubmit(event) {
  const form = event.target;
  if (event.defaultPrevented || form.method !== "post") return;
  if (form.ariaBusy || form.dataset.confirmation) event.preventDefault();
  if (form.ariaBusy) return;
  if (form.dataset.confirmation) askConfirmation(form);
  else form.ariaBusy = "true";
}

function guardChanges(form) {
  const serialize = () => String(new URLSearchParams(new FormData(form)));
  const initialValues = serialize();
  addEventListener("beforeunload", (event) => {
    // A refused form comes back with the typed values as its initial ones.
    const isUnsaved = "unsaved" in form.dataset || serialize() !== initialValues;
    if (isUnsaved && !form.ariaBusy) event.preventDefault();
  });
}

formatTimes();
document.querySelectorAll("[data-lookup-url]").forEach(enableLookup);
document.querySelectorAll("[data-guard-changes]").forEach(guardChanges);
document.addEventListener("submit", handleSubmit);
document
  .querySelector("[data-menu-toggle]")
  ?.addEventListener("click", (event) => {
    const button = event.currentTarget;
    button.ariaExpanded = String(button.ariaExpanded !== "true");
  });
// The Back button can restore a page whose form was being submitted.
addEventListener("pageshow", () => {
  for (const form of document.forms) form.ariaBusy = null;
});
